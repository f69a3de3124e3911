export const mobilityScreens = {};
export const mobilityOpenScreens = {};
