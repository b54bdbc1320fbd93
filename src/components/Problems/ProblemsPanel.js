import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {AskAiButton} from 'components/Assistant/AskAiButton';
import {
  selectIsActiveFileChecked,
  selectProblems,
} from 'store/problems/problemsSelectors';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {getBaseName} from 'utils/paths';
import {useStyles} from './styles';

const ProblemRow = ({path, problem: {line, column, message}}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const position = t('editor.cursor', {line, column});

  return (
    <Touchable
      label={`${message} ${position}`}
      style={styles.row}
      onPress={() =>
        dispatch(fileOpenRequested({path, line, column, takesFocus: true}))
      }>
      <Icon name="alert-circle" size={18} color="danger" />
      <View style={styles.description}>
        <AppText variant="label">{message}</AppText>
        <AppText variant="small" color="textMuted">
          {position}
        </AppText>
      </View>
    </Touchable>
  );
};

const ProblemsPanel = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const path = useSelector(selectActivePath);
  const isChecked = useSelector(selectIsActiveFileChecked);
  const problems = useSelector(selectProblems);

  if (!isChecked) {
    return (
      <EmptyState
        icon="file-search-outline"
        title={t('problems.uncheckedTitle')}
        message={t('problems.uncheckedMessage')}
      />
    );
  }
  if (problems.length === 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        iconColor="success"
        title={t('problems.none')}
        message={t('problems.noneMessage', {name: getBaseName(path)})}
      />
    );
  }
  return (
    <FlatList
      data={problems}
      keyboardShouldPersistTaps="always"
      renderItem={({item}) => (
        <View style={styles.item}>
          <ProblemRow path={path} problem={item} />
          <AskAiButton problem={item} />
        </View>
      )}
    />
  );
};

export const PROBLEMS_PANEL = {
  id: 'problems',
  titleKey: 'problems.title',
  Component: ProblemsPanel,
};
