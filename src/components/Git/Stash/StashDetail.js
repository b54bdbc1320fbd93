import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {Chip} from 'common/Chip/Chip';
import {FileDiffList} from '../FileDiffList';
import {formatDateTime} from '../formatters';
import {ReadFallback} from '../ReadFallback';
import {useStyles} from '../styles';
import {useGitOperation} from '../useGitOperation';
import {useRepositoryValue} from '../useRepositoryValue';

/** The actions and diffs of one entry. `onAction` runs with each action. */
export const StashDetail = ({entry, onAction}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const runOperation = useGitOperation();
  const {index, message, branch, timestamp} = entry;
  const readFiles = useCallback(
    repository => repository.getStashFiles(index),
    [index],
  );
  const {value: files, error} = useRepositoryValue(readFiles);
  if (!files) {
    return <ReadFallback error={error} />;
  }
  const runAction = (name, parameters) => {
    onAction();
    runOperation(name, {entry, ...parameters});
  };

  return (
    <FileDiffList files={files}>
      <AppText role="heading" variant="heading">
        {message}
      </AppText>
      <View style={styles.wrappingRow}>
        {branch !== '' && <Chip icon="source-branch" label={branch} />}
        <Chip label={formatDateTime(timestamp)} />
      </View>
      <View style={styles.wrappingRow}>
        <Button
          label={t('git.stash.pop')}
          icon="tray-arrow-up"
          onPress={() => runAction('popStash')}
        />
        <Button
          label={t('git.stash.apply')}
          onPress={() => runAction('popStash', {keepEntry: true})}
        />
        <Button
          label={t('git.stash.drop')}
          icon="trash-can-outline"
          iconColor="danger"
          onPress={() => runAction('dropStash')}
        />
      </View>
    </FileDiffList>
  );
};
