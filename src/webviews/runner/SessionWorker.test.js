import {SessionWorker} from './SessionWorker';

test('terminate sends the lines of the current batch', () => {
  const worker = {terminate() {}};
  const events = [];
  const sessionWorker = new SessionWorker({
    worker,
    onEvent: event => events.push(event),
    onTerminate() {},
  });
  worker.onmessage({data: {type: 'output', lines: [{text: 'last'}]}});

  sessionWorker.terminate();

  expect(events).toEqual([{type: 'output', lines: [{text: 'last'}]}]);
});
