import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/Progress/LoadingState';
import {useEntryCreation} from 'components/FileTree/useEntryCreation';
import {useSystemFileItems} from 'components/FileTree/useSystemFileItems';
import {useLayout} from 'hooks/useLayout';
import {formatFileSize} from 'localization/formatters';
import {getErrorMessage} from 'localization/i18n';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {
  selectActivePath,
  selectActiveStatus,
  selectTabLoadError,
} from 'store/tabs/tabsSelectors';
import {fileOpenRequested, tabsCloseRequested} from 'store/tabs/tabsSlice';
import {getBaseName} from 'utils/paths';
import {useEncodingMenu} from './useEncodingMenu';

const NoFileState = ({newFileAction}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isCompact} = useLayout();
  const browseAction = {
    label: t('editor.browseFiles'),
    icon: 'file-multiple-outline',
    onPress: () => dispatch(destinationRequested({route: ROUTES.files})),
  };

  return (
    <EmptyState
      icon="file-code-outline"
      title={t('editor.emptyTitle')}
      message={t('editor.emptyMessage')}
      actions={isCompact ? [browseAction, newFileAction] : [newFileAction]}
    />
  );
};

const LoadErrorState = ({path, error}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isMissing = error.code === 'NOT_FOUND';

  return (
    <EmptyState
      icon="file-alert-outline"
      iconColor="danger"
      title={
        isMissing
          ? t('editor.deletedOnDisk')
          : t('editor.loadFailed', {name: getBaseName(path)})
      }
      message={getErrorMessage(error)}
      actions={[
        {
          label: t('common.retry'),
          onPress: () => dispatch(fileOpenRequested({path})),
        },
        {
          label: t('commands.closeTab'),
          onPress: () => dispatch(tabsCloseRequested([path])),
        },
      ]}
    />
  );
};

const UnreadableState = ({path, status}) => {
  const {t} = useTranslation();
  const encodingMenu = useEncodingMenu();
  const [, shareAction] = useSystemFileItems(
    useSelector(selectOpenProjectId),
    path,
  );
  const isBinary = status.kind === 'binary';

  return (
    <EmptyState
      icon={isBinary ? 'file-question-outline' : 'file-alert-outline'}
      title={t(`editor.${status.kind}Title`)}
      message={t(`editor.${status.kind}Message`, {
        size: formatFileSize(status.size),
      })}
      actions={isBinary ? [encodingMenu.action, shareAction] : [shareAction]}>
      {encodingMenu.menu}
    </EmptyState>
  );
};

/** What the editor shows when the active tab has no text, or there is no tab. */
export const DocumentPlaceholder = () => {
  const path = useSelector(selectActivePath);
  const status = useSelector(selectActiveStatus);
  const loadError = useSelector(selectTabLoadError);
  const creation = useEntryCreation('');

  if (!path) {
    return (
      <>
        <NoFileState newFileAction={creation.newFileAction} />
        {creation.dialog}
      </>
    );
  }
  if (loadError) {
    return <LoadErrorState path={path} error={loadError} />;
  }
  return status ? (
    <UnreadableState path={path} status={status} />
  ) : (
    <LoadingState />
  );
};
