export const API_PORT = 8000;
export const APP_PORT = 8081;
export const WEBSITE_PORT = 5173;

/** The browser preview talks to the server at this `localStorage` key, if it is set. */
export const API_URL_STORAGE_KEY = 'dev:apiUrl';
