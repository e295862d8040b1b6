import {validateApiUrl} from '../../bundleEnvironment';

test.each([
  'https://api.example.com',
  'https://api.example.com/',
  'https://api.example.com:8443',
])('accepts the API URL %s', apiUrl => {
  expect(() => validateApiUrl(apiUrl)).not.toThrow();
});

test.each([
  undefined,
  'api.example.com',
  'http://api.example.com',
  'https://',
  'https://api.example.com ',
  'https://api.example.com/v1',
  'https://user:password@api.example.com',
])('rejects the API URL %p', apiUrl => {
  expect(() => validateApiUrl(apiUrl)).toThrow('needs FOOTING_API_URL');
});
