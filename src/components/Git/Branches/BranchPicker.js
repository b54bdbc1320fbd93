import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {tabSelected} from 'store/git/gitSlice';
import {formatDivergence, formatHead} from '../formatters';
import {HeaderButton} from '../HeaderButton';
import {useStyles} from '../styles';
import {useGitOperation} from '../useGitOperation';
import {useRepositoryValue} from '../useRepositoryValue';

const MAX_BRANCH_COUNT = 8;
const MIN_ICON_WIDTH = 375;

const listBranches = repository => repository.listBranches();

const RecentBranchMenu = ({currentName, ...menuProps}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runOperation = useGitOperation();
  // The Branches tab, which the last item opens, shows a failed read.
  const {value: branches} = useRepositoryValue(listBranches);
  // The list is read after the status, so its own `isCurrent` lags behind a switch.
  const isCurrent = branch => branch.name === currentName;
  const branchItems = [...(branches?.local ?? [])]
    .sort(
      (first, second) =>
        isCurrent(second) - isCurrent(first) ||
        second.timestamp - first.timestamp,
    )
    .slice(0, MAX_BRANCH_COUNT)
    .map(branch => ({
      label: branch.name,
      icon: 'source-branch',
      detail: formatDivergence(branch),
      isChecked: isCurrent(branch),
      onPress: () =>
        isCurrent(branch) || runOperation('switchBranch', {name: branch.name}),
    }));
  const items = [
    ...branchItems,
    {
      label: t('git.branches.create'),
      icon: 'plus',
      startsGroup: true,
      onPress: () => runOperation('createBranch'),
    },
    {
      label: t('git.branches.showAll'),
      icon: 'format-list-bulleted',
      onPress: () => dispatch(tabSelected('branches')),
    },
  ];
  return (
    <ActionMenu
      title={t('git.branches.switchTitle')}
      items={items}
      {...menuProps}
    />
  );
};

/** Names the current branch, and opens a menu of the recent ones. */
export const BranchPicker = ({status}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, isLargeText} = useLayout();
  const isWide = width >= MIN_ICON_WIDTH;
  const menu = useOverlayState();
  const name = formatHead(status);

  return (
    <>
      <HeaderButton
        hasMenu={isWide || !isLargeText}
        icon={isWide && (status.branch ? 'source-branch' : 'source-commit')}
        label={t('git.branchLabel', {name})}
        text={name}
        style={styles.branchButton}
        onPress={event => menu.open({anchor: getEventAnchor(event)})}
      />
      {menu.subject && (
        <RecentBranchMenu
          {...menu.subject}
          currentName={status.branch}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </>
  );
};
