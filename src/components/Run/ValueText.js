import {Text} from 'react-native';
import {useTheme} from 'theme/useTheme';

const MAX_HIGHLIGHTED_LENGTH = 2000;
const LITERAL_PATTERN =
  /('(?:[^'\\\n]|\\.)*'|"[^"\n]*"|-?\b\d[\d.]*(?:e[+-]?\d+|n)?\b|\b(?:true|false|null|undefined|NaN)\b)/;

function getLiteralColor(literal, syntaxColors) {
  if (/^['"]/.test(literal)) {
    return syntaxColors.string;
  }
  return /^-?\d/.test(literal) ? syntaxColors.number : syntaxColors.keyword;
}

/** Spans for the printed form of a JavaScript value, with its literals in colour. */
export const ValueText = ({text}) => {
  const {colors} = useTheme();
  if (text.length > MAX_HIGHLIGHTED_LENGTH) {
    return text;
  }
  // `split` puts the captured literals at the odd indexes.
  return text.split(LITERAL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{color: getLiteralColor(part, colors.syntax)}}>
        {part}
      </Text>
    ),
  );
};
