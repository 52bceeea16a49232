import type { AuthBrowser } from 'src/services/authBrowser';

const POLL_INTERVAL_MS = 100;

function readLocation(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    return ''; // The popup is still on the server's origin.
  }
}

/** A popup window in place of the phone's browser session. */
export function createPopupAuthBrowser(): AuthBrowser {
  // A static file, so that the redirect does not start a second copy of the app.
  const redirectUri = `${location.origin}/passkey-return.html`;

  return {
    redirectUri,
    async openPage(url) {
      const popup = window.open(url, 'passkey', 'width=390,height=700');
      while (popup && !popup.closed) {
        const currentUrl = readLocation(popup);
        if (currentUrl.startsWith(redirectUri)) {
          popup.close();
          return currentUrl;
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return null;
    },
  };
}
