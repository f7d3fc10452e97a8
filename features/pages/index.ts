export const pagesScreens = {};
