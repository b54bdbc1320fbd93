import {createSlice} from '@reduxjs/toolkit';
import {projectOpened} from 'store/projects/projectsSlice';

/** The file that the editor page last reported on, and its `{line, column, message}` problems. */
const initialState = {path: null, problems: []};

const problemsSlice = createSlice({
  name: 'problems',
  initialState,
  reducers: {
    problemsReported: (_, {payload: {path, problems}}) => ({path, problems}),
  },
  extraReducers: builder => builder.addCase(projectOpened, () => initialState),
});

export const {problemsReported} = problemsSlice.actions;
export default problemsSlice.reducer;
