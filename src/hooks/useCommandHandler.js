import {useEventListener} from './useEventListener';
import {useServices} from './useServices';

/** Calls `handleCommand` when the app command `commandId` is requested and available. */
export function useCommandHandler(commandId, handleCommand) {
  useEventListener(useServices().events, 'command', requestedId => {
    if (requestedId === commandId) {
      handleCommand();
    }
  });
}
