import {useTranslation} from 'react-i18next';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {IconButton} from 'common/Button/IconButton';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {FileIcon} from 'common/Icon/FileIcon';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {GitRow} from '../GitRow';
import {StatusLetter} from '../Indicators/StatusLetter';
import {useGitOperation} from '../useGitOperation';

const hasMarkers = ({hasCurrent, hasIncoming, isBinary}) =>
  hasCurrent && hasIncoming && !isBinary;

function getDescriptionKey({hasCurrent, hasIncoming, isBinary}) {
  if (!hasCurrent) {
    return 'git.conflicts.deletedInCurrent';
  }
  if (!hasIncoming) {
    return 'git.conflicts.deletedInIncoming';
  }
  return isBinary ? 'git.conflicts.binary' : 'git.conflicts.changedOnBothSides';
}

/** A tap opens the editor, or the menu for a conflict that has no markers. */
export const ConflictRow = ({conflict, onOpenMenu}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const {path} = conflict;
  const openMenu = event =>
    onOpenMenu({conflict, anchor: getEventAnchor(event)});

  return (
    <GitRow
      title={path}
      subtitle={t(getDescriptionKey(conflict))}
      leading={<FileIcon path={path} />}
      trailing={<StatusLetter status="conflicted" />}
      onPress={
        hasMarkers(conflict)
          ? () => runOperation('openConflict', {path})
          : openMenu
      }>
      <IconButton
        icon="dots-horizontal"
        label={t('git.actionsFor', {name: path})}
        onPress={openMenu}
      />
    </GitRow>
  );
};

function useConflictActions(conflict) {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const {path, hasCurrent, hasIncoming} = conflict;
  const createChoice = (choice, labelKey, icon) => ({
    label: t(`git.conflicts.${labelKey}`),
    icon,
    onPress: () => runOperation('resolveConflict', {path, choice}),
  });
  return [
    hasMarkers(conflict) && {
      label: t('git.conflicts.openInEditor'),
      icon: 'code-tags',
      onPress: () => runOperation('openConflict', {path}),
    },
    createChoice(
      'current',
      hasCurrent ? 'current' : 'currentDeletion',
      'cellphone',
    ),
    createChoice(
      'incoming',
      hasIncoming ? 'incoming' : 'incomingDeletion',
      'tray-arrow-down',
    ),
    createChoice('edited', 'markResolved', 'check'),
  ].filter(Boolean);
}

export const ConflictMenu = ({conflict, ...menuProps}) => {
  const {t} = useTranslation();
  const items = useConflictActions(conflict);
  return (
    <ActionMenu
      title={conflict.path}
      subtitle={t(getDescriptionKey(conflict))}
      items={items}
      {...menuProps}
    />
  );
};

export const ConflictDetail = ({conflict}) => {
  const {t} = useTranslation();
  const actions = useConflictActions(conflict);
  return (
    <EmptyState
      icon="source-merge"
      iconColor="warning"
      title={conflict.path}
      message={t(getDescriptionKey(conflict))}
      actions={actions}
    />
  );
};
