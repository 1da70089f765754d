import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  refreshAsync,
  TokenError,
  type TokenResponse,
} from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';
import { BackupError, type BackupErrorReason } from '@/domain/backup/BackupError';
import { DRIVE_TIMEOUT_MS } from '@/services/BackupStore';
import type { DriveAccount } from '@/services/CloudDrive';
import type { TokenSource } from './TokenSource';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

// Each token has its own key, because a value should stay below 2 KB.
const ACCESS_TOKEN_KEY = 'drive.accessToken';
const REFRESH_TOKEN_KEY = 'drive.refreshToken';

type GoogleAccountOptions = { clientId: string; redirectUri: string };

async function readToken(key: string): Promise<string> {
  const token = await SecureStore.getItemAsync(key);
  if (token === null) throw new BackupError('signInRequired', `SecureStore has no key "${key}"`);
  return token;
}

/** Keeps the stored refresh token when the response has none, as a refresh response does. */
async function saveTokens({ accessToken, refreshToken }: TokenResponse): Promise<void> {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  if (refreshToken) await SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, options);
  await SecureStore.setItemAsync(ACCESS_TOKEN_KEY, accessToken, options);
}

/** Adds what expo-auth-session's token requests lack: a timeout and a check of the response. */
async function awaitTokens(
  request: Promise<TokenResponse>,
  getErrorReason: (oauthErrorCode: string) => BackupErrorReason,
): Promise<TokenResponse> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    const error = new Error(`Token request timed out after ${DRIVE_TIMEOUT_MS} ms`);
    timeoutId = setTimeout(() => reject(error), DRIVE_TIMEOUT_MS);
  });
  const tokens = await Promise.race([request, timeout])
    .catch((error: unknown) => {
      if (error instanceof TokenError)
        throw new BackupError(getErrorReason(error.code), error.message);
      // A SyntaxError means that the server answered with an error page instead of JSON.
      throw new BackupError(
        error instanceof SyntaxError ? 'unavailable' : 'offline',
        String(error),
      );
    })
    .finally(() => clearTimeout(timeoutId));
  if (!tokens.accessToken) throw new BackupError('unavailable', 'Response has no access_token');
  return tokens;
}

/** Creates the OAuth 2.0 client: the authorization code flow with PKCE, in the system browser. */
export function createGoogleAccount({
  clientId,
  redirectUri,
}: GoogleAccountOptions): DriveAccount & TokenSource {
  return {
    async signIn() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: [DRIVE_SCOPE],
        usePKCE: true,
        prompt: [Prompt.SelectAccount, Prompt.Consent],
      });
      const result = await request.promptAsync(ENDPOINTS).catch((error: unknown) => {
        throw new BackupError('signInFailed', String(error));
      });
      if (result.type === 'error' && result.error?.code !== 'access_denied')
        throw new BackupError('signInFailed', String(result.error));
      if (result.type !== 'success') return false;

      const { code } = result.params;
      if (!code) throw new BackupError('signInFailed', 'The redirect URL has no code parameter');
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const tokens = await awaitTokens(
        exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, ENDPOINTS),
        () => 'signInFailed',
      );
      // RFC 6749 allows a response to omit `scope` when it equals the requested one.
      const grantedScopes = tokens.scope ?? DRIVE_SCOPE;
      if (!grantedScopes.split(' ').includes(DRIVE_SCOPE))
        throw new BackupError('permissionMissing', `Granted scopes are "${grantedScopes}"`);
      await saveTokens(tokens);
      return true;
    },

    async signOut() {
      await SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY);
      await SecureStore.deleteItemAsync(ACCESS_TOKEN_KEY);
    },

    getAccessToken: () => readToken(ACCESS_TOKEN_KEY),

    async refreshAccessToken() {
      const refreshToken = await readToken(REFRESH_TOKEN_KEY);
      const tokens = await awaitTokens(
        refreshAsync({ clientId, refreshToken }, ENDPOINTS),
        (errorCode) => (errorCode === 'invalid_grant' ? 'signInRequired' : 'unavailable'),
      );
      await saveTokens(tokens);
      return tokens.accessToken;
    },
  };
}
