import {useTranslation} from 'react-i18next';
import {NameDialog} from 'common/Dialog/NameDialog';
import {getBranchNameError} from 'services/git/branchNames';

export const BranchDialog = ({
  existingNames,
  startLabel,
  onSubmit,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  return (
    <NameDialog
      title={t('git.branches.create')}
      message={t('git.branches.createMessage', {name: startLabel})}
      placeholder={t('git.branches.namePlaceholder')}
      submitLabel={t('common.create')}
      getNameError={name => getBranchNameError(name, existingNames)}
      onSubmit={name => onSubmit({name})}
      {...dialogProps}
    />
  );
};
