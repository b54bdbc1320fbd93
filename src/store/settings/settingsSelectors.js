export const selectSettings = state => state.settings;
export const selectThemeSetting = state => state.settings.theme;
