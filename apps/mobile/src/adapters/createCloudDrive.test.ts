import { createHash } from 'node:crypto';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createCloudDrive } from './createCloudDrive';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: { ios: { bundleIdentifier: 'app.ios' }, android: { package: 'app.android' } },
  },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const TOKEN_RESPONSE = { access_token: 'access-1', refresh_token: 'refresh-1', scope: SCOPE };

const fetchMock = jest.fn();
const getStoredTokens = () => [...SecureStore.items.values()].sort();
const getAuthorizationParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
const getTokenParams = () =>
  Object.fromEntries(new URLSearchParams(fetchMock.mock.lastCall[1].body));

function setTokenResponse(body) {
  fetchMock.mockResolvedValue({ headers: new Map(), json: async () => body });
}

function setRedirectQuery(query) {
  openAuthSessionAsync.mockImplementation(async (_, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?state=${getAuthorizationParams().state}&${query}`,
  }));
}

async function createSignedInAccount() {
  const { account } = createCloudDrive();
  await account.signIn();
  return account;
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  Object.defineProperty(globalThis, 'fetch', { value: fetchMock, configurable: true });
  SecureStore.items.clear();
  setRedirectQuery('code=code-1');
  setTokenResponse(TOKEN_RESPONSE);
});

it('has no Drive without a client id for this platform', () => {
  process.env[`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`] = '';

  expect(createCloudDrive()).toBeNull();
});

describe('signIn', () => {
  it('requests only drive.appdata, with the client and application id of the platform', async () => {
    await createSignedInAccount();

    expect(getAuthorizationParams()).toMatchObject({
      client_id: `${Platform.OS}-client`,
      redirect_uri: `app.${Platform.OS}:/oauthredirect`,
      response_type: 'code',
      scope: SCOPE,
    });
  });

  it('exchanges the code with the verifier of its PKCE challenge', async () => {
    await createSignedInAccount();

    expect(getAuthorizationParams()).toMatchObject({
      code_challenge_method: 'S256',
      code_challenge: createHash('sha256')
        .update(getTokenParams().code_verifier)
        .digest('base64url'),
    });
  });

  it('stores both tokens', async () => {
    await createSignedInAccount();

    expect(getStoredTokens()).toEqual(['access-1', 'refresh-1']);
  });

  it.each([
    ['closes the browser', () => openAuthSessionAsync.mockResolvedValue({ type: 'cancel' })],
    ['denies consent', () => setRedirectQuery('error=access_denied')],
  ])('resolves with false when the user %s', async (_, setUp) => {
    setUp();

    expect(await createCloudDrive().account.signIn()).toBe(false);
  });

  it.each([
    ['permissionMissing', () => setTokenResponse({ ...TOKEN_RESPONSE, scope: 'openid' })],
    ['signInFailed', () => setRedirectQuery('error=invalid_request')],
    ['offline', () => fetchMock.mockRejectedValue(new TypeError('Network request failed'))],
  ])('stores no token when it fails with %s', async (reason, setUp) => {
    setUp();

    await expect(createSignedInAccount()).rejects.toMatchObject({ reason });
    expect(getStoredTokens()).toEqual([]);
  });
});

describe('refreshAccessToken', () => {
  it('replaces the access token and keeps the refresh token', async () => {
    const account = await createSignedInAccount();
    setTokenResponse({ access_token: 'access-2' });

    await account.refreshAccessToken();

    expect(getStoredTokens()).toEqual(['access-2', 'refresh-1']);
  });

  it.each([
    [{ error: 'invalid_grant' }, 'signInRequired'],
    [{ error: 'internal_failure' }, 'unavailable'],
    [{}, 'unavailable'],
  ])('maps the response %j to %s', async (body, reason) => {
    const account = await createSignedInAccount();
    setTokenResponse(body);

    await expect(account.refreshAccessToken()).rejects.toMatchObject({ reason });
  });

  it('times out after 15 s and keeps the tokens', async () => {
    const account = await createSignedInAccount();
    fetchMock.mockReturnValue(new Promise(() => {}));

    const result = account.refreshAccessToken().catch((error) => error.reason);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toBe('offline');
    expect(getStoredTokens()).toEqual(['access-1', 'refresh-1']);
  });
});

it('deletes both tokens on sign-out', async () => {
  const account = await createSignedInAccount();

  await account.signOut();

  expect(getStoredTokens()).toEqual([]);
  await expect(account.getAccessToken()).rejects.toMatchObject({ reason: 'signInRequired' });
});
