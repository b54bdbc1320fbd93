import {render, screen} from '@testing-library/react-native';
import {COLORS} from 'theme/colors';
import {CodeText} from './CodeText';

const GRAMMAR_LOAD_TIMEOUT = {timeout: 30_000};

const findKeyword = () => screen.findByText('return', {}, GRAMMAR_LOAD_TIMEOUT);

test('CodeText shows plain code, then colours it', async () => {
  render(<CodeText code="return a" languageId="swift" />);

  expect(screen.getByText('return a')).toBeOnTheScreen();
  expect(await findKeyword()).toHaveStyle({color: COLORS.light.syntax.keyword});
});

test('CodeText keeps its colours while code is appended', async () => {
  render(<CodeText code="return a" languageId="swift" />);
  await findKeyword();

  screen.rerender(<CodeText code="return a + 1" languageId="swift" />);

  expect(screen.getByText('return')).toHaveStyle({
    color: COLORS.light.syntax.keyword,
  });
  expect(await screen.findByText('1')).toBeOnTheScreen();
});

test('CodeText hides a BOM and carriage returns', () => {
  render(<CodeText code={'\uFEFFa\r\n\r\nb'} />);

  expect(
    screen.getByText('a\n\nb', {normalizer: text => text}),
  ).toBeOnTheScreen();
});

test('CodeText shows the lines that it does not colour', () => {
  const code = `${'a\n'.repeat(600)}b`;

  render(<CodeText code={code} />);

  expect(screen.getByText(code, {normalizer: text => text})).toBeOnTheScreen();
});
