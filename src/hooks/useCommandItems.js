import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {getCommand} from 'services/commands/commandTable';
import {formatShortcut} from 'services/commands/formatShortcut';
import {commandRequested} from 'store/commands/commandsActions';
import {selectAvailableCommands} from 'store/commands/commandsSelectors';
import {useServices} from './useServices';

/**
 * Returns a function from a command id to `{label, icon, detail, disabled, onPress}`,
 * which suits a menu item, a button or a key. `detail` is the shortcut.
 */
export function useCommandItems() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {platform} = useServices().nativeModules;
  const availableCommands = useSelector(selectAvailableCommands);

  return function getCommandItem(commandId) {
    const command = getCommand(commandId);
    return {
      label: t(`commands.${commandId}`),
      icon: command.icon,
      detail: command.key && formatShortcut(command.key, platform),
      disabled: !availableCommands.includes(command),
      onPress: () => dispatch(commandRequested(commandId)),
    };
  };
}
