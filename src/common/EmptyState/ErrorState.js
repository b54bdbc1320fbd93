import {useTranslation} from 'react-i18next';
import {getErrorMessage} from 'localization/i18n';
import {EmptyState} from './EmptyState';

/** Shows a failed load: `title`, the user's text for `error`, and Retry. */
export const ErrorState = ({title, error, onRetry}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={title}
      message={getErrorMessage(error)}
      actions={onRetry && [{label: t('common.retry'), onPress: onRetry}]}
    />
  );
};
