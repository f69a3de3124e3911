export const settingsScreens = {};
export const closingScreens = {};
