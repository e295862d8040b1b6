import {ApiError} from '../../src/services/api/ApiError';
import {getFieldErrorMessages} from '../../src/utils/errorMessages';

test.each([
  ['Not a valid email address.', 'Enter an address like you@example.com.'],
  [
    'Must have only ASCII characters before the @.',
    'Use no accents or special characters before the @.',
  ],
])('explains the e-mail error %j', (serverMessage, expectedMessage) => {
  const error = new ApiError('validation_failed', 'Invalid fields: email.', {
    fieldErrors: {email: [serverMessage]},
  });

  expect(getFieldErrorMessages(error)).toEqual({email: expectedMessage});
});
