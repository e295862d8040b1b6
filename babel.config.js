const {INLINED_VARIABLES, validateApiUrl} = require('./bundleEnvironment');

module.exports = api => {
  if (api.env('production')) {
    validateApiUrl(process.env.FOOTING_API_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', {include: INLINED_VARIABLES}],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
