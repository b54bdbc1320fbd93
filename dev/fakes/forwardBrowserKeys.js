/** Offers the keys pressed in the preview and its frames to the hardware keys fake first. */
export function forwardBrowserKeys(hardwareKeys) {
  function handleKeyDown(event) {
    if (!event.isComposing && hardwareKeys.pressKey(event)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  window.addEventListener('keydown', handleKeyDown, true);
  // A frame's load event does not bubble, but can be captured.
  document.addEventListener(
    'load',
    event =>
      event.target.contentDocument?.addEventListener(
        'keydown',
        handleKeyDown,
        true,
      ),
    true,
  );
}
