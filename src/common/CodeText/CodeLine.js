import {Text} from 'react-native';
import {useStyles} from './styles';

/** Draws the spans `{text, tokenType, style?}` as one Text, which takes the other props. */
export const CodeLine = ({spans, style, ...textProps}) => {
  const styles = useStyles();

  return (
    <Text style={[styles.root, style]} {...textProps}>
      {spans.map((span, index) =>
        span.tokenType || span.style ? (
          <Text key={index} style={[styles[span.tokenType], span.style]}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
};
