import {useSelector} from 'react-redux';
import {CountBadge} from 'common/Chip/CountBadge';
import {selectChangeCount} from 'store/git/gitSelectors';

export const ChangeCountBadge = () => (
  <CountBadge count={useSelector(selectChangeCount)} />
);
