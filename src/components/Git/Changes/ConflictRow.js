import {useTranslation} from 'react-i18next';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {IconButton} from 'common/Button/IconButton';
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

export const ConflictMenu = ({conflict, ...menuProps}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const {path, hasCurrent, hasIncoming} = conflict;
  const createChoice = (choice, labelKey, icon) => ({
    label: t(`git.conflicts.${labelKey}`),
    icon,
    onPress: () => runOperation('resolveConflict', {path, choice}),
  });
  const items = [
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
  ];
  return (
    <ActionMenu
      title={path}
      subtitle={t(getDescriptionKey(conflict))}
      items={items}
      {...menuProps}
    />
  );
};
