export const fundingScreens = {};
