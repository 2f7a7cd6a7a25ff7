export const familyMailFeature = {};
