export const worshipOpenScreens = {};
