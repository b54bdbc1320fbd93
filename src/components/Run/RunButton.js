import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {useCommandItems} from 'hooks/useCommandItems';
import {useLayout} from 'hooks/useLayout';
import {selectIsRunActive} from 'store/run/runSelectors';
import {useStyles} from './styles';

/** The context bar's Run button, which is Stop during a run. */
export const RunButton = () => {
  const styles = useStyles();
  const {isCompact} = useLayout();
  const getCommandItem = useCommandItems();
  const isActive = useSelector(selectIsRunActive);
  const {label, icon, disabled, onPress} = getCommandItem(
    isActive ? 'stopRun' : 'run',
  );
  const buttonProps = {
    label,
    icon,
    disabled,
    onPress,
    variant: isActive ? 'tonal' : 'primary',
    style: styles.runButton,
  };

  return isCompact ? (
    <IconButton color="danger" {...buttonProps} />
  ) : (
    <Button iconColor={isActive ? 'danger' : 'onAccent'} {...buttonProps} />
  );
};
