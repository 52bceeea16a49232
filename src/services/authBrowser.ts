/** The system's browser session for sign-in pages. Unlike a web view, it can use passkeys. */
export interface AuthBrowser {
  /** The address that ends the session when the page navigates to it. */
  redirectUri: string;
  /** Resolves to the full redirect URL, or to null if the user closed the page. */
  openPage(url: string): Promise<string | null>;
}
