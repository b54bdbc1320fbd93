import {memo, useContext} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {CodeText} from 'common/CodeText/CodeText';
import {getLanguageByName, PLAIN_TEXT} from 'languages/languages';
import {CodeBlockContext} from './MarkdownContext';
import {useStyles} from './styles';

const STREAMED_CHUNK_PATTERN = /(?:[^\n]*\n){1,30}/g;

const CodeChunk = memo(CodeText);

// While code grows, it is highlighted 30 lines at a time, so that an update
// costs the same however long the block is. The finished block is parsed whole.
const splitIntoChunks = code =>
  `${code}\n`.match(STREAMED_CHUNK_PATTERN).map(chunk => chunk.slice(0, -1));

export const CodeBlock = memo(({code, info, isFenced}) => {
  const styles = useStyles();
  const {renderCodeFooter, isStreaming} = useContext(CodeBlockContext);
  const [languageName] = info.trim().split(/\s/);
  const language = getLanguageByName(languageName);
  const title = language === PLAIN_TEXT ? languageName : language.name;
  const chunks = isStreaming ? splitIntoChunks(code) : [code];

  return (
    <View style={[styles.frame, styles.codeBlock]}>
      {title !== '' && (
        <AppText
          variant="small"
          color="textMuted"
          numberOfLines={1}
          style={styles.codeTitle}>
          {title}
        </AppText>
      )}
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.code}>
        <View>
          {chunks.map((chunk, index) => (
            <CodeChunk
              key={index}
              selectable
              code={chunk}
              languageId={language.id}
            />
          ))}
        </View>
      </ScrollView>
      {isFenced && renderCodeFooter?.(code)}
    </View>
  );
});
