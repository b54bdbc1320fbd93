import {createSelector} from '@reduxjs/toolkit';
import {COMMANDS} from 'services/commands/commandTable';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {selectIsRunActive, selectIsRunPaused} from 'store/run/runSelectors';
import {
  selectHasActiveText,
  selectIsActiveFileEditable,
  selectIsActiveFileMarkdown,
} from 'store/tabs/tabsSelectors';

/** The commands whose `needs` are met. */
export const selectAvailableCommands = createSelector(
  [
    selectOpenProjectId,
    selectHasActiveText,
    selectIsActiveFileEditable,
    selectIsActiveFileMarkdown,
    selectIsRunActive,
    selectIsRunPaused,
  ],
  (projectId, hasText, isEditable, isMarkdown, isRunActive, isRunPaused) => {
    const isMetByNeed = {
      project: projectId !== null,
      file: hasText,
      editableFile: isEditable,
      markdownFile: isMarkdown,
      activeRun: isRunActive,
      pausedRun: isRunPaused,
    };
    return COMMANDS.filter(
      command => !command.needs || isMetByNeed[command.needs],
    );
  },
);
