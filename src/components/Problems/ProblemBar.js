import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {AskAiButton} from 'components/Assistant/AskAiButton';
import {selectCursorLineProblem} from 'store/problems/problemsSelectors';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {useStyles} from './styles';

/** The message of the first problem on the cursor's line. */
export const ProblemBar = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const problem = useSelector(selectCursorLineProblem);
  if (!problem) {
    return null;
  }

  return (
    <View role="status" style={styles.bar}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText
        variant="small"
        color="danger"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}>
        {t('problems.lineMessage', problem)}
      </AppText>
      <AskAiButton problem={problem} />
    </View>
  );
};
