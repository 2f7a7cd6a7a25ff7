export const safeguardingFeature = {};
