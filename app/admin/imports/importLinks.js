export const IMPORT_LINKS = {};
