beforeEach(() => {
  jest.useFakeTimers();
  // lodash keeps the Date that exists when it loads.
  jest.resetModules();
});
afterEach(() => jest.useRealTimers());

function typeContinuously(durationMs) {
  const {DocumentTimers} = require('./DocumentTimers');
  const callbacks = {
    autosave: jest.fn(),
    saveDraft: jest.fn(),
    saveCursor: jest.fn(),
  };
  const timers = new DocumentTimers(callbacks);
  for (let time = 0; time < durationMs; time += 100) {
    jest.advanceTimersByTime(100);
    timers.scheduleAutosave();
    timers.scheduleDraft();
  }
  return callbacks;
}

test('autosave runs 1 s after the last edit', () => {
  const {autosave} = typeContinuously(3000);

  jest.advanceTimersByTime(999);
  expect(autosave).toHaveBeenCalledTimes(0);
  jest.advanceTimersByTime(1);
  expect(autosave).toHaveBeenCalledTimes(1);
});

test('drafts are written during continuous typing', () => {
  expect(typeContinuously(3000).saveDraft).toHaveBeenCalledTimes(3);
});
