/** The `process.env` variables whose values Babel writes into the bundle. */
const INLINED_VARIABLES = ['FOOTING_API_URL', 'API_HOST', 'API_PORT'];

// A path is not allowed, because Socket.IO would read it as a namespace.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z\d][a-z\d.-]*(:\d+)?\/?$/;

function validateApiUrl(apiUrl = '') {
  if (!HTTPS_ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      'A release bundle needs FOOTING_API_URL to be a lowercase HTTPS URL ' +
        `without a path, such as https://api.example.com, got "${apiUrl}"`,
    );
  }
}

module.exports = {INLINED_VARIABLES, validateApiUrl};
