import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {DiffView} from 'common/DiffView/DiffView';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useCopyText} from 'hooks/useCopyText';
import {useLayout} from 'hooks/useLayout';
import {useServices} from 'hooks/useServices';
import {compareVersion, restoreVersion} from 'services/history/versionContents';
import {getBaseName} from 'utils/paths';
import {useStyles} from './styles';

/** What restoring `version` would change, with Restore and Copy. */
export const VersionDetail = ({version, onRestored}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useLayout();
  const services = useServices();
  const {prompts} = services;
  const copyText = useCopyText();
  const [isRestoring, setIsRestoring] = useState(false);
  const {
    value: comparison,
    error,
    retry,
  } = useAsyncValue(
    useCallback(() => compareVersion(services, version), [services, version]),
  );
  if (error) {
    return (
      <ErrorState
        title={t('history.versionLoadFailed')}
        error={error}
        onRetry={retry}
      />
    );
  }
  const {status, currentText, versionText} = comparison ?? {status: 'loading'};

  const restoreFile = async () => {
    setIsRestoring(true);
    try {
      await restoreVersion(services, version);
      onRestored();
      prompts.showToast(
        t('history.restored', {name: getBaseName(version.path)}),
      );
    } catch (restoreError) {
      prompts.showError(restoreError);
    } finally {
      setIsRestoring(false);
    }
  };

  return (
    <>
      <ScrollView contentContainerStyle={styles.detail}>
        <AppText variant="small" color="textMuted">
          {t('history.diffCaption')}
        </AppText>
        <DiffView
          path={version.path}
          status={status}
          oldText={currentText}
          newText={versionText}
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button
          icon="content-copy"
          label={t('history.copy')}
          disabled={Boolean(status)}
          style={isCompact && styles.compactAction}
          onPress={() => copyText(versionText, t('history.copied'))}
        />
        <Button
          variant="primary"
          icon="restore"
          label={t('history.restore')}
          isBusy={isRestoring}
          disabled={!comparison}
          style={isCompact && styles.compactAction}
          onPress={restoreFile}
        />
      </View>
    </>
  );
};
