import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {StatusItem} from 'components/Editor/StatusItem';
import {useIsEditorNarrow} from 'components/Editor/useIsEditorNarrow';
import {paneOpened} from 'store/layout/layoutSlice';
import {
  selectIsActiveFileChecked,
  selectProblems,
} from 'store/problems/problemsSelectors';
import {PROBLEMS_PANEL} from './ProblemsPanel';

export const ProblemsStatusItem = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isNarrow = useIsEditorNarrow();
  const isChecked = useSelector(selectIsActiveFileChecked);
  const count = useSelector(selectProblems).length;
  if (!isChecked) {
    return null;
  }

  const hasProblems = count > 0;
  const label = hasProblems ? t('problems.count', {count}) : t('problems.none');
  return (
    <StatusItem
      label={label}
      text={isNarrow ? String(count) : label}
      icon={hasProblems ? 'alert-circle' : 'check-circle-outline'}
      color={hasProblems ? 'danger' : 'textMuted'}
      onPress={() =>
        dispatch(paneOpened({position: 'bottom', id: PROBLEMS_PANEL.id}))
      }
    />
  );
};
