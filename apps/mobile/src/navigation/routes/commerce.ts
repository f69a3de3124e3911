export const commerceScreens = {};
