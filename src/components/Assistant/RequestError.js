import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {getErrorMessage} from 'localization/i18n';
import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

/** A failed request: what happened, the next step, `actions` (Button props), and the provider's words on demand. */
export const RequestError = ({error, actions = []}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [showsDetails, setShowsDetails] = useState(false);
  const {status, providerMessage, isTimeout} = error.details;
  const nextStep = t(
    `assistant.nextSteps.${isTimeout ? 'timeout' : error.code}`,
    {defaultValue: ''},
  );
  const details = [status && `HTTP ${status}`, providerMessage]
    .filter(Boolean)
    .join(': ');
  const detailsLabel = t(
    showsDetails ? 'assistant.hideDetails' : 'assistant.showDetails',
  );

  return (
    <View role="alert" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="alert-circle-outline" size={18} color="danger" />
        <AppText
          variant="label"
          weight="semiBold"
          color="danger"
          style={styles.title}>
          {getErrorMessage(error)}
        </AppText>
      </View>
      {nextStep !== '' && <AppText variant="label">{nextStep}</AppText>}
      {details !== '' && (
        <Touchable
          label={detailsLabel}
          aria-expanded={showsDetails}
          style={styles.detailsButton}
          onPress={() => setShowsDetails(!showsDetails)}>
          <AppText variant="small" weight="medium" color="textMuted">
            {detailsLabel}
          </AppText>
          <Icon name={showsDetails ? 'chevron-up' : 'chevron-down'} size={16} />
        </Touchable>
      )}
      {showsDetails && (
        <AppText selectable variant="code" style={styles.details}>
          {details}
        </AppText>
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  card: {
    gap: 4,
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.diffRemovedBackground,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  detailsButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    marginVertical: -8,
  },
  details: {
    padding: 8,
    fontSize: 12,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4},
}));
