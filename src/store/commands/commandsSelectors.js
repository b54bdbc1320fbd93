import {createSelector} from '@reduxjs/toolkit';
import {COMMANDS} from 'services/commands/commandTable';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {
  selectHasActiveText,
  selectIsActiveFileEditable,
} from 'store/tabs/tabsSelectors';

/** The commands whose `needs` are met. */
export const selectAvailableCommands = createSelector(
  [selectOpenProjectId, selectHasActiveText, selectIsActiveFileEditable],
  (projectId, hasText, isEditable) => {
    const isMetByNeed = {
      project: projectId !== null,
      file: hasText,
      editableFile: isEditable,
    };
    return COMMANDS.filter(
      command => !command.needs || isMetByNeed[command.needs],
    );
  },
);
