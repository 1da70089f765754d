/** Both methods reject with the reason `signInRequired` when the user must sign in again. */
export type TokenSource = {
  /** Resolves with the stored access token, which may have expired. */
  getAccessToken: () => Promise<string>;
  /** Obtains and stores a new access token, and resolves with it. */
  refreshAccessToken: () => Promise<string>;
};
