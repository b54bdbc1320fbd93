import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {FileDiff} from '../FileDiff';
import {useStyles} from '../styles';
import {useGitOperation} from '../useGitOperation';

/** The diff of one changed file, below its actions. `onAction` runs with each of them. */
export const ChangeDetail = ({item: {path, area, status}, onAction}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const runOperation = useGitOperation();
  const change = useMemo(() => ({path, area}), [path, area]);
  const isStaged = area === 'staged';
  const actions = [
    {
      label: t(isStaged ? 'git.changes.unstage' : 'git.changes.stage'),
      icon: isStaged ? 'minus' : 'plus',
      run: () =>
        runOperation(isStaged ? 'unstagePaths' : 'stagePaths', {paths: [path]}),
    },
    !isStaged && {
      label: t('git.changes.discard'),
      icon: 'arrow-u-left-top',
      run: () => runOperation('discardChanges', {changes: [{path, status}]}),
    },
    status !== 'deleted' && {
      label: t('git.changes.openFile'),
      icon: 'code-tags',
      run: () => dispatch(fileOpenRequested({path})),
    },
  ];

  return (
    <ScrollView contentContainerStyle={styles.detail}>
      <View style={styles.wrappingRow}>
        {actions.filter(Boolean).map(({label, icon, run}) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            onPress={() => {
              onAction();
              run();
            }}
          />
        ))}
      </View>
      <FileDiff change={change} />
    </ScrollView>
  );
};
