import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {useProjectSyncItems} from 'components/Cloud/useProjectSyncItems';
import {useSystemFileItems} from 'components/FileTree/useSystemFileItems';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';
import {
  projectDeleteRequested,
  projectsRefreshRequested,
} from 'store/projects/projectsSlice';
import {ProjectIcon} from './ProjectIcon';
import {ProjectNameDialog} from './ProjectNameDialog';

export const ProjectMenu = ({project, ...menuProps}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {projects} = useServices();
  const renameDialog = useOverlayState();
  const systemFileItems = useSystemFileItems(project.id, '');
  const syncItems = useProjectSyncItems(project);

  const renameProject = async name => {
    if (name !== project.name) {
      await projects.renameProject(project.id, name);
      dispatch(projectsRefreshRequested());
    }
  };

  const items = [
    {
      label: t('common.rename'),
      icon: 'pencil-outline',
      onPress: () => renameDialog.open(),
    },
    ...systemFileItems,
    ...syncItems,
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      startsGroup: true,
      onPress: () => dispatch(projectDeleteRequested(project.id)),
    },
  ];

  return (
    <>
      <ActionMenu
        title={project.name}
        leading={<ProjectIcon languageId={project.languageId} size={36} />}
        items={items}
        {...menuProps}
      />
      <ProjectNameDialog
        key={renameDialog.key}
        title={t('projects.renameTitle')}
        submitLabel={t('common.rename')}
        initialName={project.name}
        ownName={project.name}
        isVisible={renameDialog.isVisible}
        onSubmit={renameProject}
        onClose={renameDialog.close}
      />
    </>
  );
};
