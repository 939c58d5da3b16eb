const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

/** Prefers a package's `react-native` entry, as Metro does. draggable-flatlist crashes otherwise. */
module.exports = (request, options) =>
  resolveWithPreset(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
