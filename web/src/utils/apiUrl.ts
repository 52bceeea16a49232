export const API_URL: string = import.meta.env.VITE_API_URL ?? location.origin;

/** The server signs media URLs relative to its own origin. */
export function resolveMediaUrl(url: string): string {
  return new URL(url, API_URL).href;
}
