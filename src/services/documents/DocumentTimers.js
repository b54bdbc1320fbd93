import debounce from 'lodash.debounce';
import throttle from 'lodash.throttle';

const AUTOSAVE_DELAY_MS = 1000;
const DRAFT_INTERVAL_MS = 750;
const CURSOR_INTERVAL_MS = 1000;

/** The deferred writes of one document. */
export class DocumentTimers {
  constructor({autosave, saveDraft, saveCursor}) {
    this.scheduleAutosave = debounce(autosave, AUTOSAVE_DELAY_MS);
    this.scheduleDraft = throttle(saveDraft, DRAFT_INTERVAL_MS, {
      leading: false,
    });
    this.scheduleCursor = throttle(saveCursor, CURSOR_INTERVAL_MS, {
      leading: false,
    });
  }

  cancelAll() {
    this.scheduleAutosave.cancel();
    this.scheduleDraft.cancel();
    this.scheduleCursor.cancel();
  }
}
