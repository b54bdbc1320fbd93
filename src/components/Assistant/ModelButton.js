import {useTranslation} from 'react-i18next';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {getBaseName} from 'utils/paths';
import {useStyles} from './styles';

export const ModelButton = ({account, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const modelLabel = ` · ${getBaseName(account.model)}`;

  return (
    <Touchable
      label={account.name + modelLabel}
      accessibilityHint={t('assistant.chooseModel')}
      style={styles.modelButton}
      onPress={onPress}>
      <Icon name="creation" size={18} color="accent" />
      <AppText
        variant="label"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.shrinking}>
        {account.name}
        <AppText variant="label" color="textMuted">
          {modelLabel}
        </AppText>
      </AppText>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
};
