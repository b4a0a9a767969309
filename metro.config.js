const path = require('node:path');

const escapeRegExp = require('escape-string-regexp');

const { createBaseConfig } = require('./metro.base');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

const config = createBaseConfig(__dirname);

// A phone bundle that imports any code, data or asset from these directories fails to build.
const blockedPatterns = DEVELOPMENT_DIRECTORIES.map(
  (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
);
config.resolver.blockList = [...config.resolver.blockList, ...blockedPatterns];

module.exports = config;
