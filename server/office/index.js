export const officeFeature = {};
