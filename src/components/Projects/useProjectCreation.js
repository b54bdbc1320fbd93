import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';
import {cloneRequested} from 'store/git/gitSlice';
import {projectImportRequested} from 'store/projects/projectsSlice';
import {NewProjectDialog} from './NewProjectDialog';
import {ProjectNameDialog} from './ProjectNameDialog';

/** Returns the ways to add a project, as button props, and the `dialogs` that they open. */
export function useProjectCreation() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {systemFiles, prompts} = useServices();
  const newDialog = useOverlayState();
  const importDialog = useOverlayState();

  const pickDirectory = async () => {
    try {
      const pickedDirectory = await systemFiles.pickDirectory();
      if (pickedDirectory) {
        importDialog.open(pickedDirectory);
      }
    } catch (error) {
      prompts.showError(error);
    }
  };

  const dialogs = (
    <>
      <NewProjectDialog
        key={`new${newDialog.key}`}
        isVisible={newDialog.isVisible}
        onClose={newDialog.close}
      />
      <ProjectNameDialog
        key={`import${importDialog.key}`}
        title={t('projects.importTitle')}
        message={t('projects.importMessage')}
        submitLabel={t('projects.import')}
        initialName={importDialog.subject?.name}
        isVisible={importDialog.isVisible}
        onSubmit={name =>
          dispatch(
            projectImportRequested({
              pickedDirectory: importDialog.subject,
              name,
            }),
          )
        }
        onClose={importDialog.close}
      />
    </>
  );

  return {
    mainAction: {
      label: t('projects.newProject'),
      icon: 'plus',
      onPress: () => newDialog.open(),
    },
    otherActions: [
      {
        label: t('projects.importFromFolder'),
        icon: 'folder-download-outline',
        onPress: pickDirectory,
      },
      {
        label: t('git.clone.action'),
        icon: 'source-branch',
        onPress: () => dispatch(cloneRequested()),
      },
    ],
    dialogs,
  };
}
