/** Keys that select `FakeAiClient` in the preview, with any provider. */
export const AI_TEST_KEYS = {
  /** Streams the prompt back, followed by the included code. */
  echo: 'test-key-echo-0000',
  /** Fails with status 401. */
  rejected: 'test-key-rejected-0401',
  /** Fails with status 429. */
  rateLimited: 'test-key-rate-limited-0429',
  /** Sends nothing, until Stop or the timeout. */
  hang: 'test-key-hang-0000',
};
