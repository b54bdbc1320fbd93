import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderControl} from 'test/renderControl';
import {Markdown} from './Markdown';
import {MarkdownDocument} from './MarkdownDocument';

beforeEach(() => jest.useFakeTimers());

test('a tapped link goes to onLinkPress', () => {
  const onLinkPress = jest.fn();
  renderControl(
    <MarkdownDocument text="[Next](guide/next.md)" onLinkPress={onLinkPress} />,
  );

  fireEvent.press(screen.getByText('Next'));

  expect(onLinkPress).toHaveBeenCalledWith('guide/next.md');
});

test('a link to another app is refused', async () => {
  const prompts = {showError: jest.fn()};
  renderControl(<Markdown text="[Call](tel:123)" />, {prompts});

  fireEvent.press(screen.getByText('Call'));

  await waitFor(() => expect(prompts.showError).toHaveBeenCalled());
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('loadImage gets local paths only, decoded', async () => {
  const loadImage = jest.fn(async () => null);

  renderControl(
    <MarkdownDocument
      text="![A](<my logo.png>) ![B](//example.test/b.png)"
      loadImage={loadImage}
    />,
  );

  await waitFor(() => expect(loadImage.mock.calls).toEqual([['my logo.png']]));
});

test('a task item states whether it is done', () => {
  renderControl(<Markdown text="- [ ] Write" />);

  expect(screen.getByLabelText('Not done')).toBeOnTheScreen();
});
