export const RECORD_LINKS = {};
