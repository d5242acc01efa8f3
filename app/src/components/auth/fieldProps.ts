import { MIN_PASSWORD_LENGTH } from '@drawerful/contract';
import type { TextFieldProps } from '../common';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail address',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS saves a password under the field whose content type is `username`.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  hint: `${MIN_PASSWORD_LENGTH} characters or more`,
  autoComplete: 'new-password',
} satisfies TextFieldProps;
