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
| Recently deleted | 30 days |
`;
