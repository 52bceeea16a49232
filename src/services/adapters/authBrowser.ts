import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../authBrowser';

const REDIRECT_URI = 'tideflats://passkey';

export const authBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,
  async openPage(url) {
    // The page uses no cookies, and an ephemeral session spares the user iOS's consent alert.
    const result = await openAuthSessionAsync(url, REDIRECT_URI, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
