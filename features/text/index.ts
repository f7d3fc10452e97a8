export const textScreens = {};
