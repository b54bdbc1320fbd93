import {createKeyboardFake} from './createKeyboardFake';

const FOCUS_POLL_INTERVAL_MS = 100;
const MAX_KEYBOARD_HEIGHT = 320;

const KEYBOARD_STYLE = `position: fixed; inset: auto 0 0; z-index: 100000; display: none;
  place-items: center; color: #4b5563; background: #d1d5db; font: 15px system-ui; user-select: none`;

function getFocusedElement() {
  const element = document.activeElement;
  return element?.contentDocument?.activeElement ?? element;
}

const isTextField = element =>
  Boolean(
    element?.isContentEditable ||
    element?.matches('textarea:not([readonly]), input:not([type=checkbox])'),
  );

/**
 * The keyboard fake for the preview. With `isOnScreen`, a grey block covers the
 * bottom of the window while a field has focus; without, it acts as a hardware keyboard.
 */
export function createBrowserKeyboard({isOnScreen}) {
  const keyboard = createKeyboardFake({
    onDismiss: () => getFocusedElement()?.blur(),
  });

  // On a device, tapping a control does not take the focus from a field.
  document.addEventListener('mousedown', event => {
    if (
      isTextField(getFocusedElement()) &&
      event.target.closest('[tabindex], button') &&
      !isTextField(event.target)
    ) {
      event.preventDefault();
    }
  });

  if (isOnScreen) {
    const block = Object.assign(document.createElement('div'), {
      textContent: 'system keyboard',
      ariaHidden: true,
      style: KEYBOARD_STYLE,
    });
    document.body.append(block);
    // Focus changes inside an iframe raise no event in this document.
    setInterval(() => {
      const height = isTextField(getFocusedElement())
        ? Math.min(MAX_KEYBOARD_HEIGHT, Math.round(innerHeight * 0.45))
        : 0;
      Object.assign(block.style, {
        display: height ? 'grid' : 'none',
        height: `${height}px`,
      });
      keyboard.setHeight(height);
    }, FOCUS_POLL_INTERVAL_MS);
  }
  return keyboard;
}
