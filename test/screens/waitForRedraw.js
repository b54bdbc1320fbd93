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

/** Waits until the app has finished drawing its current state. */
export function waitForRedraw(page) {
  return page.evaluate(waitForStableDocument, QUIET_PERIOD_MS);
}
