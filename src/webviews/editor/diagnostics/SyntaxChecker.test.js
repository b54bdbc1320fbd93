import {SyntaxChecker} from './SyntaxChecker';

const createRequest = doc => ({doc, languageId: 'json', path: 'a.json'});

/** Each worker replies with the text that it was sent, except "hang" and "crash". */
function createChecker() {
  const workers = [];
  const checker = new SyntaxChecker(() => {
    const worker = {
      terminate: jest.fn(),
      postMessage({text}) {
        if (text === 'crash') {
          worker.onerror({message: 'RangeError', preventDefault() {}});
        } else if (text !== 'hang') {
          worker.onmessage({data: [text]});
        }
      },
    };
    workers.push(worker);
    return worker;
  });
  return {checker, workers};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('checkDocument skips a waiting request that a newer one replaces', async () => {
  const {checker} = createChecker();

  const checks = ['a', 'b'].map(doc =>
    checker.checkDocument(createRequest(doc)),
  );

  expect(await Promise.all(checks)).toEqual([[], ['b']]);
});

test('checkDocument terminates a worker that times out', async () => {
  const {checker, workers} = createChecker();

  const check = checker.checkDocument(createRequest('hang'));
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await check).toEqual([]);
  expect(workers[0].terminate).toHaveBeenCalled();
});

test('checkDocument works again after a worker error', async () => {
  const {checker} = createChecker();

  await checker.checkDocument(createRequest('crash'));

  expect(await checker.checkDocument(createRequest('a'))).toEqual(['a']);
});
