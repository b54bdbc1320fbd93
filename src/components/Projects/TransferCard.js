import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconTile} from 'common/Icon/IconTile';
import {ProgressBar} from 'common/Progress/ProgressBar';
import {useLayout} from 'hooks/useLayout';
import {transferCancelRequested} from 'store/projects/projectsSlice';
import {useStyles} from './styles';

/** A project that is being imported or cloned. */
export const TransferCard = ({transfer: {id, name, icon, label, fraction}}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {isCompact} = useLayout();

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <IconTile name={icon} />
      <View style={[styles.cardText, isCompact && styles.spacer]}>
        <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <View style={styles.transferStatus}>
          <AppText
            variant="label"
            color="textMuted"
            numberOfLines={1}
            style={styles.spacer}>
            {label}
          </AppText>
          <Button
            variant="plain"
            label={t('common.cancel')}
            onPress={() => dispatch(transferCancelRequested(id))}
          />
        </View>
        <ProgressBar label={name} fraction={fraction} />
      </View>
    </View>
  );
};
