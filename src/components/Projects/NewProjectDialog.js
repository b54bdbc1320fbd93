import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {useServices} from 'hooks/useServices';
import {STARTERS, writeStarter} from 'services/projects/starters';
import {projectOpenRequested} from 'store/projects/projectsSlice';
import {ProjectNameDialog} from './ProjectNameDialog';
import {useStyles} from './styles';

export const NewProjectDialog = dialogProps => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {projects} = useServices();
  const [starterId, setStarterId] = useState('empty');

  const createProject = async name => {
    const project = await projects.createProject(name, files =>
      writeStarter(files, starterId),
    );
    dispatch(
      projectOpenRequested({
        projectId: project.id,
        path: STARTERS[starterId].entryPath,
      }),
    );
  };

  return (
    <ProjectNameDialog
      title={t('projects.newProject')}
      placeholder={t('projects.namePlaceholder')}
      submitLabel={t('common.create')}
      onSubmit={createProject}
      {...dialogProps}>
      <View style={styles.starterField}>
        <AppText aria-hidden variant="label" weight="medium">
          {t('projects.startWith')}
        </AppText>
        <SegmentedControl
          label={t('projects.startWith')}
          options={Object.keys(STARTERS).map(id => ({
            value: id,
            label: t(`projects.starters.${id}`),
          }))}
          value={starterId}
          onChange={setStarterId}
        />
      </View>
    </ProjectNameDialog>
  );
};
