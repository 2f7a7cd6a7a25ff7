export const importsFeature = {};
