import {useDispatch, useSelector} from 'react-redux';
import {useHardwareShortcuts} from 'hooks/useHardwareShortcuts';
import {commandRequested} from 'store/commands/commandsActions';
import {selectAvailableCommands} from 'store/commands/commandsSelectors';

/** Binds the shortcuts of the available app commands, wherever the focus is. */
export const AppShortcuts = () => {
  const dispatch = useDispatch();
  const entries = useSelector(selectAvailableCommands)
    .filter(({scope, key}) => scope === 'app' && key)
    .map(({id, key}) => [key, () => dispatch(commandRequested(id))]);
  useHardwareShortcuts(Object.fromEntries(entries));
  return null;
};
