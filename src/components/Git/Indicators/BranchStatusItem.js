import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {StatusItem} from 'components/Editor/StatusItem';
import {ROUTES} from 'navigation/routes';
import {selectGitStatus} from 'store/git/gitSelectors';
import {destinationRequested} from 'store/layout/layoutSlice';
import {formatDivergence, formatHead} from '../formatters';

export const BranchStatusItem = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectGitStatus);
  if (!status) {
    return null;
  }
  const text = `${formatHead(status)} ${formatDivergence(status)}`.trim();

  return (
    <StatusItem
      icon={status.operation ? 'source-merge' : 'source-branch'}
      color={status.operation ? 'warning' : 'textMuted'}
      label={t('git.branchLabel', {name: text})}
      text={text}
      onPress={() => dispatch(destinationRequested({route: ROUTES.git}))}
    />
  );
};
