export const FAMILY_SCREENS = [];
