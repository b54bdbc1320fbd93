export const LIMITS_TEXT = `| What | Limit |
| --- | --- |
| Editing a file | 2 MB; larger files are read-only |
| Opening a file | 50 MB |
| File name | 255 bytes |
| Project name | 64 characters |
| A run | 30 seconds without pausing, 256 MB |
| Code sent to the AI | 100,000 characters |
| Waiting for an answer | 60 seconds without data |
| Snippet | 10,000 characters |
| Terminal history | 500 commands per project |
| Terminal scrollback | 5,000 rows |
| Console | 10,000 lines per run |
| Search | 10,000 matches, in files up to 2 MB |
| Git download or upload | 100 MB at a time, 64 MB per file |
| Sharing a folder | 100 MB |
| File history | 30 days, 100 versions per file, 200 MB in all |
| Recently deleted | 30 days |
`;
