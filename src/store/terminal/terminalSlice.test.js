import reducer, {
  controlChanged,
  escapePressed,
  historyLoaded,
  historyStepped,
  textTyped,
} from './terminalSlice';

const UP = historyStepped(1);
const DOWN = historyStepped(-1);

const getTextAfter = actions =>
  [historyLoaded(['first', 'second']), textTyped('draft'), ...actions].reduce(
    reducer,
    undefined,
  ).line.text;

test.each([
  ['Up shows the latest command', [UP], 'second'],
  ['Up stops at the oldest command', [UP, UP, UP], 'first'],
  ['Down returns to the typed text', [UP, UP, DOWN, DOWN, DOWN], 'draft'],
  ['Esc empties the line', [escapePressed()], ''],
  [
    'Esc only releases a held Ctrl',
    [controlChanged(true), escapePressed()],
    'draft',
  ],
])('%s', (_, actions, expected) => {
  expect(getTextAfter(actions)).toBe(expected);
});
