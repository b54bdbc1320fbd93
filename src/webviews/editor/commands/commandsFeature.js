import {keymap} from '@codemirror/view';
import {COMMANDS} from 'services/commands/commandTable';
import {TO_APP, TO_PAGE} from '../protocol';
import {EDITOR_COMMANDS} from './editorCommands';

export const commandsFeature = page => {
  function runCommand(commandId) {
    const {commands} = page.features.find(
      feature => feature.commands?.[commandId],
    );
    return commands[commandId](page.view);
  }

  function forwardCommand(commandId) {
    page.postToApp({type: TO_APP.command, commandId});
    return true;
  }

  const bindings = COMMANDS.filter(command => command.key).map(
    ({id, key, scope}) => ({
      key,
      run: () => (scope === 'editor' ? runCommand(id) : forwardCommand(id)),
      preventDefault: true,
    }),
  );

  return {
    extension: keymap.of(bindings),
    commands: EDITOR_COMMANDS,
    messageHandlers: {
      [TO_PAGE.runCommand]: ({commandId}) => runCommand(commandId),
    },
  };
};
