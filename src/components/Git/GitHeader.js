import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Header} from 'common/Header/Header';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {useLayout} from 'hooks/useLayout';
import {selectChangeCount, selectGitTab} from 'store/git/gitSelectors';
import {tabSelected} from 'store/git/gitSlice';
import {BranchPicker} from './Branches/BranchPicker';
import {RemoteActions} from './RemoteActions';
import {useStyles} from './styles';

const MIN_SINGLE_ROW_WIDTH = 960;
const MIN_COMPACT_SINGLE_ROW_WIDTH = 780;
const MIN_COUNT_WIDTH = 360;

const TabPicker = ({style}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const tab = useSelector(selectGitTab);
  const count = useSelector(selectChangeCount);
  const showsCount = useLayout().width >= MIN_COUNT_WIDTH && count > 0;
  const options = [
    {
      value: 'changes',
      label: t(showsCount ? 'git.tabs.changesWithCount' : 'git.tabs.changes', {
        count,
      }),
    },
    ...['branches', 'stash', 'graph'].map(value => ({
      value,
      label: t(`git.tabs.${value}`),
    })),
  ];
  return (
    <SegmentedControl
      isTabList
      label={t('git.title')}
      options={options}
      value={tab}
      style={style}
      onChange={value => dispatch(tabSelected(value))}
    />
  );
};

/** The tabs, the branch and the remote's buttons: on one row if they fit, otherwise on two. */
export const GitHeader = ({status}) => {
  const styles = useStyles();
  const {width, isCompact} = useLayout();
  const isSingleRow =
    width >= (isCompact ? MIN_COMPACT_SINGLE_ROW_WIDTH : MIN_SINGLE_ROW_WIDTH);
  const branchPicker = <BranchPicker status={status} />;

  return (
    <View style={styles.header}>
      <Header
        hasBorder={false}
        content={
          isSingleRow ? <TabPicker style={styles.inlineTabs} /> : branchPicker
        }>
        <View style={styles.headerActions}>
          {isSingleRow && branchPicker}
          <RemoteActions
            status={status}
            showsCounts={width >= MIN_COUNT_WIDTH}
          />
        </View>
      </Header>
      {!isSingleRow && <TabPicker style={styles.stackedTabs} />}
    </View>
  );
};
