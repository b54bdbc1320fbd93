import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {useOverlayState} from 'hooks/useOverlayState';
import {formatHead} from '../formatters';
import {SectionHeader} from '../GitRow';
import {ReadFallback} from '../ReadFallback';
import {useStyles} from '../styles';
import {useGitOperation} from '../useGitOperation';
import {useRepositoryValue} from '../useRepositoryValue';
import {BranchMenu, BranchRow, OriginRow} from './BranchRows';

async function readBranches(repository) {
  const branches = await repository.listBranches();
  const origin = (await repository.listRemotes()).find(
    ({name}) => name === 'origin',
  );
  return {...branches, originUrl: origin?.url};
}

function listItems({local, remote}, status) {
  // A branch has no ref until its first commit.
  const unbornBranches = status.headOid
    ? []
    : [{name: status.branch, isCurrent: true}];
  const localBranches = [...unbornBranches, ...local].sort(
    (first, second) => second.isCurrent - first.isCurrent,
  );
  return [
    {type: 'localHeader'},
    ...localBranches.map(branch => ({type: 'local', branch})),
    {type: 'remoteHeader'},
    {type: 'origin'},
    ...remote.map(branch => ({
      type: 'remote',
      branch: {...branch, isRemote: true},
    })),
  ];
}

const isCardBoundary = item => !item || item.type.endsWith('Header');

export const BranchesTab = ({status}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const runOperation = useGitOperation();
  const menu = useOverlayState();
  const {value: branches, error} = useRepositoryValue(readBranches);
  if (!branches) {
    return <ReadFallback error={error} />;
  }

  const items = listItems(branches, status);
  const renderItem = ({item: {type, branch}, index}) => {
    switch (type) {
      case 'localHeader':
        return (
          <SectionHeader title={t('git.branches.local')}>
            <Button
              variant="plain"
              icon="plus"
              label={t('git.branches.create')}
              onPress={() => runOperation('createBranch')}
            />
          </SectionHeader>
        );
      case 'remoteHeader':
        return (
          <SectionHeader title={t('git.branches.remote')}>
            {status.hasRemote && (
              <Button
                variant="plain"
                icon="sync"
                label={t('git.remote.fetch')}
                onPress={() => runOperation('fetch')}
              />
            )}
          </SectionHeader>
        );
      default:
        return (
          <View
            style={[
              styles.cardRow,
              isCardBoundary(items[index - 1]) && styles.firstCardRow,
              isCardBoundary(items[index + 1]) && styles.lastCardRow,
            ]}>
            {branch ? (
              <BranchRow branch={branch} onOpenMenu={menu.open} />
            ) : (
              <OriginRow url={branches.originUrl} />
            )}
          </View>
        );
    }
  };

  return (
    <View style={styles.readingColumn}>
      <FlashList
        data={items}
        keyExtractor={({type, branch}) => `${type}:${branch?.name}`}
        getItemType={item => item.type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.cardList}
      />
      {menu.subject && (
        <BranchMenu
          {...menu.subject}
          headName={formatHead(status)}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </View>
  );
};
