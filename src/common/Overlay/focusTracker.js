/**
 * Remembers where the focus was before an overlay opened, and returns it there
 * when the last overlay has closed: to the input that had the keyboard, or else
 * to the control that was pressed last.
 *
 * An input is a text field or the editor, as `{isFocused(), focus()}`.
 */
class FocusTracker {
  inputs = new Set();
  openerRef = null;
  previousInput = null;
  wasKeyboardOnScreen = false;
  restoresInput = false;
  overlayCount = 0;
  restorationFrame = null;

  /** Returns the function that removes `input`. */
  addInput(input) {
    this.inputs.add(input);
    return () => this.inputs.delete(input);
  }

  recordPress(controlRef) {
    if (this.overlayCount === 0) {
      this.openerRef = controlRef;
    }
  }

  /** A reopened on-screen keyboard would cover the result of a menu's action. */
  recordMenuChoice() {
    this.restoresInput = !this.wasKeyboardOnScreen;
  }

  /** Returns a focused input other than `previousInput`, if there is one. */
  findNewlyFocusedInput() {
    return [...this.inputs].find(
      input => input !== this.previousInput && input.isFocused(),
    );
  }

  recordOverlayOpened({isKeyboardOnScreen}) {
    const followsOverlay =
      this.overlayCount > 0 || this.restorationFrame !== null;
    this.cancelRestoration();
    this.overlayCount++;
    if (!followsOverlay) {
      this.previousInput = [...this.inputs].find(input => input.isFocused());
      this.wasKeyboardOnScreen = isKeyboardOnScreen;
      this.restoresInput = true;
    }
  }

  /** Waits one frame, in which the overlay's action can move the focus or open another overlay. */
  recordOverlayClosed(focusControl) {
    this.overlayCount--;
    if (this.overlayCount === 0) {
      this.restorationFrame = requestAnimationFrame(() => {
        this.restorationFrame = null;
        this.restoreFocus(focusControl);
      });
    }
  }

  /** For a focus request that `isFocused()` reports only later. */
  cancelRestoration() {
    if (this.restorationFrame !== null) {
      cancelAnimationFrame(this.restorationFrame);
      this.restorationFrame = null;
    }
  }

  restoreFocus(focusControl) {
    if (this.findNewlyFocusedInput()) {
      return;
    }
    if (this.restoresInput && this.inputs.has(this.previousInput)) {
      this.previousInput.focus();
    } else if (this.openerRef?.current) {
      focusControl(this.openerRef.current);
    }
  }
}

export const focusTracker = new FocusTracker();
