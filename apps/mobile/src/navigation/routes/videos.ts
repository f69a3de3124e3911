export const videosScreens = {};
