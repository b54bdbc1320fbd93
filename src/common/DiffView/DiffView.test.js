import {fireEvent, screen} from '@testing-library/react-native';
import {renderControl} from 'test/renderControl';
import {DiffView} from './DiffView';

const LOAD_TIMEOUT = {timeout: 20_000};

const renderDiff = props => renderControl(<DiffView path="a.txt" {...props} />);

test('hidden lines are shown on a tap', async () => {
  const oldText = 'first\nb\nc\nd\ne\nf\n';
  renderDiff({oldText, newText: `${oldText}g\n`});

  fireEvent.press(
    await screen.findByRole(
      'button',
      {name: '3 unchanged lines'},
      LOAD_TIMEOUT,
    ),
  );

  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('a change of line ending alone is named', async () => {
  renderDiff({oldText: 'a\n', newText: 'a\r\n'});

  expect(await screen.findByText('CRLF', {}, LOAD_TIMEOUT)).toBeOnTheScreen();
});

test.each([
  ['Binary file. Its changes can’t be shown as text.', {status: 'binary'}],
  [
    'This file is too large to compare.',
    {oldText: '', newText: 'x'.repeat(3_000_000)},
  ],
  ['No changes to the text.', {oldText: 'a', newText: 'a'}],
])('it says "%s"', async (message, props) => {
  renderDiff(props);

  expect(await screen.findByText(message, {}, LOAD_TIMEOUT)).toBeOnTheScreen();
});
