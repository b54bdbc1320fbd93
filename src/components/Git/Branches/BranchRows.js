import {useTranslation} from 'react-i18next';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {IconButton} from 'common/Button/IconButton';
import {Chip} from 'common/Chip/Chip';
import {Icon} from 'common/Icon/Icon';
import {IconTile} from 'common/Icon/IconTile';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {formatAge, formatDivergence} from '../formatters';
import {GitRow} from '../GitRow';
import {useGitOperation} from '../useGitOperation';

const TILE_SIZE = 36;

export const BranchRow = ({branch, onOpenMenu}) => {
  const {t} = useTranslation();
  const {name, subject, timestamp, oid, isCurrent, isRemote} = branch;
  const divergence = formatDivergence(branch);
  const openMenu = anchor => onOpenMenu({branch, anchor});

  return (
    <GitRow
      title={name}
      subtitle={
        oid
          ? `${formatAge(timestamp)} · ${subject}`
          : t('git.branches.noCommits')
      }
      leading={
        <IconTile
          name={isRemote ? 'cloud-outline' : 'source-branch'}
          color={isCurrent ? 'accentText' : 'textMuted'}
          size={TILE_SIZE}
        />
      }
      trailing={
        <>
          {divergence !== '' && (
            <Chip
              label={divergence}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            />
          )}
          {isCurrent && (
            <Chip
              label={t('git.branches.current')}
              color="accentText"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            />
          )}
          <Icon name="dots-horizontal" />
        </>
      }
      accessibilityValue={
        divergence ? {text: t('git.branches.divergence', branch)} : undefined
      }
      onPress={event => openMenu(getEventAnchor(event))}
      onOpenMenu={openMenu}
    />
  );
};

export const BranchMenu = ({
  branch: {name, isCurrent, isRemote},
  headName,
  ...menuProps
}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const items = [
    !isCurrent && {
      label: t('git.branches.switch'),
      icon: 'swap-horizontal',
      onPress: () => runOperation('switchBranch', {name}),
    },
    !isCurrent && {
      label: t('git.branches.merge', {name: headName}),
      icon: 'source-merge',
      onPress: () => runOperation('mergeBranch', {name}),
    },
    {
      label: t('git.branches.createFromHere'),
      icon: 'source-branch-plus',
      onPress: () =>
        runOperation('createBranch', {
          startPoint: isCurrent ? undefined : name,
        }),
    },
    !isCurrent &&
      !isRemote && {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        startsGroup: true,
        onPress: () => runOperation('deleteBranch', {name}),
      },
  ];
  return <ActionMenu title={name} items={items} {...menuProps} />;
};

/** The row for origin; `url` is undefined until one is added. */
export const OriginRow = ({url}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  return (
    <GitRow
      title={url ? 'origin' : t('git.remote.addOrigin')}
      subtitle={url ?? t('git.branches.noOrigin')}
      leading={
        <IconTile
          name={url ? 'link-variant' : 'plus'}
          color="info"
          size={TILE_SIZE}
        />
      }
      onPress={() => runOperation('editOrigin')}>
      {Boolean(url) && (
        <IconButton
          icon="link-variant-off"
          size={20}
          label={t('git.remote.remove')}
          onPress={() => runOperation('removeRemote', {name: 'origin'})}
        />
      )}
    </GitRow>
  );
};
