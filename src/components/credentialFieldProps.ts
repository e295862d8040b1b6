import type {TextFieldProps} from './TextField';

export const EMAIL_FIELD_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS pairs a saved password only with a field of type `username`.
  textContentType: 'username',
  placeholder: 'you@example.com',
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_FIELD_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
} satisfies Partial<TextFieldProps>;
