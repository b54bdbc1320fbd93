const QUIET_PERIOD_MS = 150;

/** Resolves once the document has not changed for `quietPeriodMs`. Runs in the page. */
function waitForStableDocument(quietPeriodMs) {
  return new Promise(resolve => {
    let timer;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        observer.disconnect();
        requestAnimationFrame(resolve);
      }, quietPeriodMs);
    };
    const observer = new MutationObserver(restartTimer);
    observer.observe(document.getElementById('root'), {
      subtree: true,
      childList: true,
      attributes: true,
    });
    requestAnimationFrame(restartTimer);
  });
}

/** Sets the system `colorScheme` and, if given, the `viewport`, and waits until the app has redrawn. */
export async function setAppearance(page, {colorScheme, viewport}) {
  if (viewport) {
    await page.setViewportSize(viewport);
  }
  await page.emulateMedia({colorScheme});
  await page.evaluate(waitForStableDocument, QUIET_PERIOD_MS);
}
