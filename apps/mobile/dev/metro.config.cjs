const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);

// This folder is no workspace, so by default only edits inside it would reach the preview.
config.watchFolders = [join(__dirname, '../src'), join(__dirname, '../../../packages/shared/src')];

module.exports = config;
