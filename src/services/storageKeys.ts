/** The secure storage item that holds the signed-in account and its token. */
export const SESSION_STORAGE_KEY = 'session';
