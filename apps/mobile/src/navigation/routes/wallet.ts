export const walletScreens = {};
