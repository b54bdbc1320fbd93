import {COLORS} from 'theme/colors';
import {getTokenStyle, TOKEN_STYLES} from './tokenStyles';

const CODE_BACKGROUNDS = [
  'editorBackground',
  'activeLineBackground',
  'selectionBackground',
  'pausedLineBackground',
  'diffAddedBackground',
  'diffRemovedBackground',
  'background',
  'surface',
  'surfaceRaised',
  'inputBackground',
];

const DISTINCT_TOKEN_TYPES = [
  'keyword',
  'function',
  'type',
  'property',
  'constant',
  'string',
  'escape',
  'regexp',
  'tag',
  'attribute',
  'comment',
  'heading',
  'emphasis',
  'link',
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  const getColor = tokenType => getTokenStyle(tokenType, colors).color;

  test.each(CODE_BACKGROUNDS)('keeps tokens at 4.5:1 on %s', background => {
    const failingTokenTypes = Object.keys(TOKEN_STYLES).filter(
      tokenType =>
        getContrastRatio(getColor(tokenType), colors[background]) < 4.5,
    );

    expect(failingTokenTypes).toEqual([]);
  });

  test('gives each main token type its own colour', () => {
    expect(new Set(DISTINCT_TOKEN_TYPES.map(getColor)).size).toBe(14);
  });
});
