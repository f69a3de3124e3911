export const moderationScreens = {};
