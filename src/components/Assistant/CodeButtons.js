import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {useStyles} from './styles';

/** The actions on a whole answer, or on one of its blocks. Incomplete code cannot replace a selection. */
export const CodeButtons = ({
  getCode,
  isComplete,
  isInBlock = false,
  codeActions,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const buttonProps = {
    variant: isInBlock ? 'plain' : 'secondary',
    style: isInBlock ? styles.blockButton : styles.answerButton,
  };

  return (
    <View style={isInBlock ? styles.blockButtons : styles.answerButtons}>
      <Button
        {...buttonProps}
        label={t('assistant.insert')}
        onPress={() => codeActions.insertAtCursor(getCode())}
      />
      <Button
        {...buttonProps}
        label={t('assistant.replace')}
        disabled={!isComplete}
        onPress={() => codeActions.previewReplacement(getCode())}
      />
      <Button
        {...buttonProps}
        label={t('assistant.copy')}
        onPress={() => codeActions.copyCode(getCode())}
      />
    </View>
  );
};
