import {ScrollView, View} from 'react-native';
import {CodeText} from 'common/CodeText/CodeText';
import {useStyles} from './styles';

const LINE_HEIGHT_RATIO = 1.6;

const SAMPLE_CODE = `// The mean of the readings, rounded to one decimal, or null if there are none.
function getMean(values) {
\tconst total = values.reduce((sum, value) => sum + value, 0);
\treturn values.length > 0 ? (total / values.length).toFixed(1) : null;
}`;

/** Shows sample code as the editor would with `settings`. */
export const CodePreview = ({settings: {fontSize, tabWidth, wordWrap}}) => {
  const styles = useStyles();
  const code = (
    <CodeText
      code={SAMPLE_CODE.replaceAll('\t', ' '.repeat(tabWidth))}
      languageId="javascript"
      allowFontScaling={false}
      style={[
        styles.codePreview,
        {fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO)},
      ]}
    />
  );
  return wordWrap ? (
    <View>{code}</View>
  ) : (
    <ScrollView horizontal tabIndex={0}>
      {code}
    </ScrollView>
  );
};
