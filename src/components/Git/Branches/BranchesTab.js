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

export const BranchesTab = ({status}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const runOperation = useGitOperation();
  const menu = useOverlayState();
  const {value: branches, error} = useRepositoryValue(readBranches);
  if (!branches) {
    return <ReadFallback error={error} />;
  }

  const renderItem = ({item: {type, branch}}) => {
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
      case 'origin':
        return <OriginRow url={branches.originUrl} />;
      default:
        return <BranchRow branch={branch} onOpenMenu={menu.open} />;
    }
  };

  return (
    <View style={styles.readingColumn}>
      <FlashList
        data={listItems(branches, status)}
        keyExtractor={({type, branch}) => `${type}:${branch?.name}`}
        getItemType={item => item.type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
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
