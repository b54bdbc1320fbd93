export const waitForDelay = delayMs =>
  new Promise(resolve => setTimeout(resolve, delayMs));
