import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {IconButton} from 'common/Button/IconButton';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {ROUTES} from 'navigation/routes';
import {selectRemoteProgress} from 'store/git/gitSelectors';
import {destinationRequested} from 'store/layout/layoutSlice';
import {HeaderButton} from './HeaderButton';
import {useGitOperation} from './useGitOperation';

/** Pull, Push, and a menu with the rarer actions. */
export const RemoteActions = ({status, showsCounts}) => {
  const {aheadCount, behindCount, upstream, hasRemote, operation} = status;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runOperation = useGitOperation();
  const {isCompact} = useLayout();
  const menu = useOverlayState();
  const isTransferring = useSelector(
    state => selectRemoteProgress(state) !== null,
  );
  const isUnpublished =
    hasRemote && !upstream && Boolean(status.branch && status.headOid);

  const getButtonProps = (name, icon, commitCount) => ({
    label:
      `${t(`git.remote.${name}`)} ${(showsCounts && commitCount) || ''}`.trim(),
    icon: isCompact ? undefined : icon,
    disabled: isTransferring || Boolean(operation),
    onPress: () => runOperation(name),
  });
  const items = [
    {
      label: t('git.remote.fetch'),
      icon: 'sync',
      disabled: isTransferring,
      onPress: () => runOperation('fetch'),
    },
    {
      label: t(hasRemote ? 'git.remote.changeOrigin' : 'git.remote.addOrigin'),
      icon: 'cloud-outline',
      onPress: () => runOperation('editOrigin'),
    },
    {
      label: t('git.remote.settings'),
      icon: 'account-key-outline',
      onPress: () =>
        dispatch(destinationRequested({route: ROUTES.settings, itemId: 'git'})),
    },
  ];

  return (
    <>
      <HeaderButton {...getButtonProps('pull', 'arrow-down', behindCount)} />
      <HeaderButton
        isPrimary={aheadCount > 0 || isUnpublished}
        {...getButtonProps('push', 'arrow-up', aheadCount)}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('git.moreActions')}
        onPress={event => menu.open(getEventAnchor(event))}
      />
      <ActionMenu
        title={t('git.title')}
        subtitle={upstream}
        items={items}
        anchor={menu.subject}
        isVisible={menu.isVisible}
        onClose={menu.close}
      />
    </>
  );
};
