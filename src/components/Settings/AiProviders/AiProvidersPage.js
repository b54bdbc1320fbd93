import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {ListGroup} from 'common/List/ListGroup';
import {LoadingState} from 'common/Progress/LoadingState';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {useOverlayState} from 'hooks/useOverlayState';
import {PROVIDERS} from 'services/ai/providers';
import {
  selectAccounts,
  selectLoadError,
} from 'store/assistant/assistantSelectors';
import {accountsInvalidated} from 'store/assistant/assistantSlice';
import {ProviderDialog} from './ProviderDialog';
import {ProviderRow} from './ProviderRow';

export const AiProvidersPage = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const accounts = useSelector(selectAccounts);
  const loadError = useSelector(selectLoadError);
  const dialog = useOverlayState();

  useEffect(() => {
    dispatch(accountsInvalidated());
  }, [dispatch]);

  if (!accounts) {
    return loadError ? (
      <ErrorState
        title={t('assistant.loadFailed')}
        error={loadError}
        onRetry={() => dispatch(accountsInvalidated())}
      />
    ) : (
      <LoadingState />
    );
  }

  const entries = PROVIDERS.map(provider => ({
    provider,
    account: accounts.find(account => account.providerId === provider.id),
  }));
  const renderGroup = (title, groupEntries) =>
    groupEntries.length > 0 && (
      <ListGroup title={title}>
        {groupEntries.map(entry => (
          <ProviderRow
            key={entry.provider.id}
            {...entry}
            onPress={() => dialog.open(entry)}
          />
        ))}
      </ListGroup>
    );

  return (
    <ScrollPage>
      <AppText variant="label" color="textMuted">
        {t('assistant.providers.privacy')}
      </AppText>
      {renderGroup(
        t('assistant.providers.connected'),
        entries.filter(entry => entry.account),
      )}
      {renderGroup(
        t(
          accounts.length > 0
            ? 'assistant.providers.more'
            : 'assistant.providers.all',
        ),
        entries.filter(entry => !entry.account),
      )}
      {dialog.subject && (
        <ProviderDialog
          key={dialog.key}
          {...dialog.subject}
          isVisible={dialog.isVisible}
          onClose={dialog.close}
        />
      )}
    </ScrollPage>
  );
};
