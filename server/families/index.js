export const familiesFeature = {};
