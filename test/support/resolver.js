const resolveModule = require('react-native-reanimated/jest/resolver');

/**
 * Resolves gesture-handler through its `react-native` field, as Metro does. The
 * worklets plugin does not recognize the gestures in its CommonJS build.
 */
module.exports = (request, options) =>
  request.startsWith('react-native-gesture-handler')
    ? resolveModule(request, {
        ...options,
        packageFilter: manifest => ({
          ...manifest,
          main: manifest['react-native'],
        }),
      })
    : resolveModule(request, options);
