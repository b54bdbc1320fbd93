import EventEmitter from 'eventemitter3';
import {getErrorMessage} from 'localization/i18n';
import {serializeError} from 'utils/AppError';
import {createId} from 'utils/createId';

/** Lets services and sagas ask and tell the user. PromptHost and ToastHost render its events. */
export class PromptService extends EventEmitter {
  /**
   * Shows a dialog with `choices` of the form `{id, label, variant?}` and a
   * Cancel button. Resolves with the chosen id, or null.
   */
  ask({title, message, choices}) {
    return new Promise(resolve =>
      this.emit('prompt', {id: createId(), title, message, choices, resolve}),
    );
  }

  /** Asks before a destructive action, and resolves with true to proceed. */
  async confirm({title, message, label}) {
    const choices = [{id: 'confirm', label, variant: 'danger'}];
    return (await this.ask({title, message, choices})) === 'confirm';
  }

  /** `action`, if given, is `{label, onPress}`. */
  showToast(message, action) {
    this.emit('toast', {message, action, isError: false});
  }

  /** Shows any thrown value in the user's words. A cancellation shows nothing. */
  showError(error) {
    if (error.code !== 'CANCELLED') {
      this.emit('toast', {
        message: getErrorMessage(serializeError(error)),
        isError: true,
      });
    }
  }
}
