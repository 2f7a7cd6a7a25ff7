export const OFFICE_SCREENS = [];
