import {useTranslation} from 'react-i18next';
import {useServices} from 'hooks/useServices';

/** Returns the Reveal and Share menu items of an entry; the path "" is the project. */
export function useSystemFileItems(projectId, path) {
  const {t} = useTranslation();
  const {systemFiles, prompts} = useServices();
  const showError = error => prompts.showError(error);

  return [
    {
      label: t('files.reveal'),
      icon: 'folder-eye-outline',
      onPress: () => systemFiles.revealEntry(projectId, path).catch(showError),
    },
    {
      label: t('files.share'),
      icon: 'export-variant',
      onPress: () => systemFiles.shareEntry(projectId, path).catch(showError),
    },
  ];
}
