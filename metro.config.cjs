/* global __dirname */
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A release build inlines EXPO_PUBLIC_API_URL, and Metro's cache would keep the previous build's.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
