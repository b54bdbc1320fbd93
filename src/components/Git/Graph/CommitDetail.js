import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {Chip} from 'common/Chip/Chip';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {useCopyText} from 'hooks/useCopyText';
import {formatShortOid} from 'utils/formatShortOid';
import {FileDiffList} from '../FileDiffList';
import {formatDateTime} from '../formatters';
import {ReadFallback} from '../ReadFallback';
import {useStyles} from '../styles';
import {useGitOperation} from '../useGitOperation';
import {useRepositoryValue} from '../useRepositoryValue';

export const CommitDetail = ({oid, refs, onOpenMenu}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const readCommit = useCallback(
    repository => repository.getCommit(oid),
    [oid],
  );
  const {value: commit, error} = useRepositoryValue(readCommit);
  if (!commit) {
    return <ReadFallback error={error} />;
  }
  const {subject, body, author, files} = commit;
  const shortOid = formatShortOid(oid);

  return (
    <FileDiffList files={files}>
      <View style={styles.row}>
        <AppText
          selectable
          role="heading"
          variant="heading"
          style={styles.fill}>
          {subject}
        </AppText>
        <IconButton
          icon="dots-horizontal"
          label={t('git.actionsFor', {name: shortOid})}
          style={styles.headingButton}
          onPress={event => onOpenMenu({commit, anchor: getEventAnchor(event)})}
        />
      </View>
      {Boolean(body) && (
        <AppText selectable color="textMuted">
          {body}
        </AppText>
      )}
      <View style={styles.wrappingRow}>
        <Chip icon="source-commit" variant="code" label={shortOid} />
        <Chip icon="account-outline" label={author.name} />
        <Chip label={formatDateTime(author.timestamp)} />
        {refs.map(({name, type}) => (
          <Chip
            key={`${type}:${name}`}
            icon={type === 'tag' ? 'tag-outline' : 'source-branch'}
            label={name}
          />
        ))}
      </View>
    </FileDiffList>
  );
};

export const CommitMenu = ({commit: {oid, subject}, ...menuProps}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const copyText = useCopyText();
  const copyHash = () => copyText(oid, t('git.graph.hashCopied'));
  const items = [
    {label: t('git.graph.copyHash'), icon: 'content-copy', onPress: copyHash},
    {
      label: t('git.branches.createFromHere'),
      icon: 'source-branch-plus',
      onPress: () =>
        runOperation('createBranch', {
          startPoint: oid,
          startLabel: formatShortOid(oid),
        }),
    },
    {
      label: t('git.graph.checkOut'),
      icon: 'source-commit',
      onPress: () =>
        runOperation('switchBranch', {
          name: oid,
          label: formatShortOid(oid),
          detach: true,
        }),
    },
  ];
  return (
    <ActionMenu
      title={formatShortOid(oid)}
      subtitle={subject}
      items={items}
      {...menuProps}
    />
  );
};
