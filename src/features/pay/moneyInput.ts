const MONEY_PATTERN = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d{1,7})(?:[.,](\d{0,2}))?$/;

/** Reads "44.14", "44,14" or "$1,748.53" as cents. Returns null for any other text. */
export function parseMoney(text: string): number | null {
  const [, dollars, cents = ''] = MONEY_PATTERN.exec(text.trim()) ?? [];
  if (dollars === undefined) return null;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** 4414 gives "44.14", the form that a text field or a CSV cell holds. */
export function formatMoneyInput(amountCents: number | null | undefined): string {
  return amountCents === null || amountCents === undefined ? '' : (amountCents / 100).toFixed(2);
}
