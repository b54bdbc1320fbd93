import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Dialog} from 'common/Dialog/Dialog';
import {ProgressBar} from 'common/Progress/ProgressBar';
import {moveCancelRequested} from 'store/cloud/cloudSlice';

export const MoveProgressDialog = ({
  isRunning,
  storage,
  name,
  number,
  count,
  fraction,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const title = t(`cloud.move.${storage}`);

  return (
    <Dialog
      isVisible={isRunning}
      title={title}
      message={
        count > 1 ? t('cloud.move.progress', {name, number, count}) : name
      }
      actions={[]}
      onClose={() => dispatch(moveCancelRequested())}>
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
};
