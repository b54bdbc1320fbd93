import {useSelector} from 'react-redux';
import {selectComparison, selectMove} from 'store/cloud/cloudSelectors';
import {ConflictDialog} from './ConflictDialog';
import {MoveProgressDialog} from './MoveProgressDialog';

/** The cloud dialogs, which outlive the menus that open them. */
export const CloudHost = () => {
  const move = useSelector(selectMove);
  const comparison = useSelector(selectComparison);
  return (
    <>
      {move && <MoveProgressDialog {...move} />}
      {comparison && (
        <ConflictDialog
          key={comparison.id}
          isVisible={comparison.isVisible}
          conflictPath={comparison.conflictPath}
        />
      )}
    </>
  );
};
