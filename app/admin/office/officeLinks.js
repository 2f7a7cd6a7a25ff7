export const OFFICE_LINKS = {};
