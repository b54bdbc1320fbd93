import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {Header} from 'common/Header/Header';
import {LoadingState} from 'common/Progress/LoadingState';
import {RecentlyDeletedButton} from 'components/RecentlyDeleted/RecentlyDeletedButton';
import {useLayout} from 'hooks/useLayout';
import {
  selectProjects,
  selectProjectsLoadError,
  selectTransfers,
} from 'store/projects/projectsSelectors';
import {projectsRefreshRequested} from 'store/projects/projectsSlice';
import {EmptyWorkspace} from './EmptyWorkspace';
import {ProjectGrid} from './ProjectGrid';
import {useStyles} from './styles';
import {useProjectCreation} from './useProjectCreation';

const ProjectsHeader = ({mainAction, otherActions, hasActions}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useLayout();

  if (isCompact) {
    return (
      <Header title={t('projects.title')}>
        {hasActions &&
          otherActions.map(action => (
            <IconButton key={action.label} {...action} />
          ))}
        {hasActions && <IconButton variant="primary" {...mainAction} />}
      </Header>
    );
  }
  return (
    <View style={styles.wideHeader}>
      <AppText role="heading" variant="display" style={styles.wideTitle}>
        {t('projects.title')}
      </AppText>
      {hasActions &&
        otherActions.map(action => <Button key={action.label} {...action} />)}
      {hasActions && <Button variant="primary" {...mainAction} />}
    </View>
  );
};

export const ProjectsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const projects = useSelector(selectProjects);
  const transfers = useSelector(selectTransfers);
  const loadError = useSelector(selectProjectsLoadError);
  const {dialogs, ...actions} = useProjectCreation();
  const hasCards = projects?.length > 0 || transfers.length > 0;

  const refreshProjects = useCallback(() => {
    dispatch(projectsRefreshRequested());
  }, [dispatch]);
  useFocusEffect(refreshProjects);

  const renderBody = () => {
    if (loadError) {
      return (
        <ErrorState
          title={t('projects.loadFailed')}
          error={loadError}
          onRetry={refreshProjects}
        />
      );
    }
    if (!projects) {
      return <LoadingState />;
    }
    return hasCards ? (
      <ProjectGrid projects={projects} transfers={transfers} />
    ) : (
      <EmptyWorkspace {...actions} />
    );
  };

  return (
    <>
      <ProjectsHeader hasActions={hasCards} {...actions} />
      {renderBody()}
      <RecentlyDeletedButton />
      {dialogs}
    </>
  );
};
