import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Icon} from 'common/Icon/Icon';
import {PlainTextInput} from 'common/TextField/PlainTextInput';
import {useServices} from 'hooks/useServices';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {selectIsRunPaused} from 'store/run/runSelectors';
import {useStyles} from '../styles';

/** Evaluates an expression in the paused frame, and passes `{variable, isError}` to `onResult`. */
export const ExpressionField = ({onResult}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {loadRunner, prompts} = useServices();
  const projectId = useSelector(selectOpenProjectId);
  const isPaused = useSelector(selectIsRunPaused);
  const [expression, setExpression] = useState('');
  const canEvaluate = isPaused && expression.trim() !== '';

  const evaluateExpression = async () => {
    if (!canEvaluate) {
      return;
    }
    try {
      const runner = await loadRunner();
      const result = await runner.evaluate(projectId, expression.trim());
      onResult(result);
      setExpression(result.isError ? expression : '');
    } catch (error) {
      prompts.showError(error);
    }
  };

  return (
    <View style={styles.expressionRow}>
      <Icon name="chevron-right" size={16} color="accentText" />
      <PlainTextInput
        variant="code"
        label={t('run.expression')}
        placeholder={t('run.expression')}
        value={expression}
        returnKeyType="go"
        submitBehavior="submit"
        style={styles.expressionInput}
        onChangeText={setExpression}
        onSubmitEditing={evaluateExpression}
      />
      <IconButton
        icon="keyboard-return"
        size={20}
        label={t('run.evaluate')}
        disabled={!canEvaluate}
        onPress={evaluateExpression}
      />
    </View>
  );
};
