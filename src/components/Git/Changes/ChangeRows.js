import {useTranslation} from 'react-i18next';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {FileIcon} from 'common/Icon/FileIcon';
import {getBaseName, getParentPath} from 'utils/paths';
import {GitRow, SectionHeader} from '../GitRow';
import {StatusLetter} from '../Indicators/StatusLetter';
import {useGitOperation} from '../useGitOperation';

export const AreaHeader = ({area, changes}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const paths = changes.map(({path}) => path);

  return (
    <SectionHeader title={t(`git.changes.${area}`, {count: changes.length})}>
      {area === 'staged' && (
        <Button
          variant="plain"
          label={t('git.changes.unstageAll')}
          onPress={() => runOperation('unstagePaths', {paths})}
        />
      )}
      {area === 'unstaged' && (
        <>
          <Button
            variant="plain"
            label={t('git.changes.discardAll')}
            onPress={() => runOperation('discardChanges', {changes})}
          />
          <Button
            variant="plain"
            label={t('git.changes.stageAll')}
            onPress={() => runOperation('stagePaths', {paths})}
          />
        </>
      )}
    </SectionHeader>
  );
};

export const ChangeRow = ({
  item: {path, status, area},
  isSelected,
  onPress,
}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const name = getBaseName(path);

  return (
    <GitRow
      title={name}
      subtitle={getParentPath(path)}
      leading={<FileIcon path={path} />}
      trailing={<StatusLetter status={status} />}
      accessibilityValue={{text: t(`git.statuses.${status}`)}}
      isSelected={isSelected}
      onPress={onPress}>
      {area === 'staged' ? (
        <IconButton
          icon="minus"
          label={t('git.changes.unstageFile', {name})}
          onPress={() => runOperation('unstagePaths', {paths: [path]})}
        />
      ) : (
        <>
          <IconButton
            icon="arrow-u-left-top"
            size={20}
            label={t('git.changes.discardFile', {name})}
            onPress={() =>
              runOperation('discardChanges', {changes: [{path, status}]})
            }
          />
          <IconButton
            icon="plus"
            label={t('git.changes.stageFile', {name})}
            onPress={() => runOperation('stagePaths', {paths: [path]})}
          />
        </>
      )}
    </GitRow>
  );
};
