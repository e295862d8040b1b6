import type {ComponentType} from 'react';

export interface AppleCredential {
  identityToken: string;
  /** The raw nonce; `identityToken` holds its SHA-256. */
  nonce: string;
  authorizationCode: string;
}

export interface AppleButtonProps {
  isDarkTheme: boolean;
  onPress(): void;
}

export interface AppleSignIn {
  /** The platform's "Continue with Apple" button. */
  Button: ComponentType<AppleButtonProps>;
  /** Shows Apple's sheet. Resolves to null when it is cancelled. */
  requestCredential(): Promise<AppleCredential | null>;
}
