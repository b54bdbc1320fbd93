import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {Logo} from 'common/Logo/Logo';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {useOverlayState} from 'hooks/useOverlayState';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';
import packageJson from '../../../../package.json';
import {useStyles} from '../styles';
import {LicensesDialog} from './LicensesDialog';

export const AboutPage = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const licensesDialog = useOverlayState();

  return (
    <ScrollPage>
      <View style={styles.aboutHeader}>
        <Logo hasTile size={80} />
        <AppText variant="title">{t('navigation.appName')}</AppText>
        <AppText variant="label" color="textMuted">
          {t('settings.version', {version: packageJson.version})}
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          hasChevron
          title={t('settings.privacy')}
          subtitle={t('settings.privacySummary')}
          leading={<Icon name="shield-check-outline" />}
          onPress={() =>
            dispatch(
              destinationRequested({route: ROUTES.docs, itemId: 'privacy'}),
            )
          }
        />
        <ListRow
          hasChevron
          title={t('settings.licenses')}
          leading={<Icon name="scale-balance" />}
          onPress={() => licensesDialog.open()}
        />
      </ListGroup>
      <LicensesDialog
        isVisible={licensesDialog.isVisible}
        onClose={licensesDialog.close}
      />
    </ScrollPage>
  );
};
