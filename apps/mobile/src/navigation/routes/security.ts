export const securityScreens = {};
