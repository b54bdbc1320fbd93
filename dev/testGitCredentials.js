/** The login that the loopback git server accepts in tests. */
export const TEST_GIT_CREDENTIALS = {
  username: 'tester',
  token: 'test-token-0123456789',
};
