export const TEXT_TABLES = ``;
