import {memo, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Markdown} from 'common/Markdown/Markdown';
import {getAnswerCode, getCodeBlocks} from 'services/ai/answerCode';
import {selectStream} from 'store/assistant/assistantSelectors';
import {useTheme} from 'theme/useTheme';
import {AnswerError} from './AnswerError';
import {CodeButtons} from './CodeButtons';
import {useStyles} from './styles';

const StreamStatus = ({stream: {text, isReasoning}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View aria-live="polite" style={useStyles().streamStatus}>
      <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      {(isReasoning || text === '') && (
        <AppText variant="label" color="textMuted">
          {t(isReasoning ? 'assistant.thinking' : 'assistant.waiting')}
        </AppText>
      )}
    </View>
  );
};

export const Answer = memo(({message, isLast, codeActions, onChooseModel}) => {
  const styles = useStyles();
  const stream = useSelector(state => {
    const currentStream = selectStream(state);
    return currentStream?.answerId === message.id ? currentStream : null;
  });
  const text = (stream ?? message).text;
  const isComplete = message.error === null;
  const hasSeveralBlocks = useMemo(
    () => getCodeBlocks(message.text).length > 1,
    [message.text],
  );
  const renderCodeFooter = useCallback(
    code => (
      <CodeButtons
        isInBlock
        getCode={() => code}
        isComplete={isComplete}
        codeActions={codeActions}
      />
    ),
    [isComplete, codeActions],
  );

  return (
    <View style={styles.answer}>
      {text !== '' && (
        <Markdown
          text={text}
          isStreaming={stream !== null}
          renderCodeFooter={hasSeveralBlocks ? renderCodeFooter : undefined}
        />
      )}
      {stream && <StreamStatus stream={stream} />}
      {!stream && !isComplete && (
        <AnswerError
          error={message.error}
          isLast={isLast}
          onChooseModel={onChooseModel}
        />
      )}
      {!stream && text !== '' && (
        <CodeButtons
          getCode={() => getAnswerCode(text)}
          isComplete={isComplete}
          codeActions={codeActions}
        />
      )}
    </View>
  );
});
