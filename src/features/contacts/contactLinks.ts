/** "(253) 555-0100 ext. 2" gives "tel:2535550100,2". The phone pauses at the comma. */
export function createPhoneUrl(phone: string): string {
  const parts = phone.split(/ext|x/i).map((part) => part.replace(/[^0-9+]/g, ''));
  return `tel:${parts.join(',')}`;
}

/** An address can contain `?`, `&` and `%`, which would otherwise add headers to the message. */
export function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
