// `localStorage` throws where the browser blocks site data. Values then last as long as the document.
const fallbackValues = new Map<string, string | null>();

export function readStoredValue(key: string): string | null {
  try {
    return localStorage.getItem(key);
  } catch {
    return fallbackValues.get(key) ?? null;
  }
}

/** A null `value` removes the key. */
export function writeStoredValue(key: string, value: string | null): void {
  try {
    if (value === null) localStorage.removeItem(key);
    else localStorage.setItem(key, value);
  } catch {
    fallbackValues.set(key, value);
  }
}
