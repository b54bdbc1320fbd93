import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {useCommandItems} from 'hooks/useCommandItems';
import {selectIsRunActive} from 'store/run/runSelectors';
import {useStyles} from './styles';

/**
 * The context bar's Run button, which is Stop during a run. With `isNarrow` it
 * has no label, and gives way to a Markdown file's Preview button.
 */
export const RunButton = ({isNarrow}) => {
  const styles = useStyles();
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

  if (isNarrow) {
    const hasPreview = !getCommandItem('togglePreview').disabled;
    return (
      (isActive || !hasPreview) && (
        <IconButton color="danger" {...buttonProps} />
      )
    );
  }
  return (
    <Button iconColor={isActive ? 'danger' : 'onAccent'} {...buttonProps} />
  );
};
