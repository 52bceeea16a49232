import { formatInteger } from './text';

/** 174853 gives "$1,748.53". */
export function formatMoney(amountCents: number): string {
  const absoluteCents = Math.abs(amountCents);
  const dollars = formatInteger(Math.floor(absoluteCents / 100));
  const cents = String(absoluteCents % 100).padStart(2, '0');
  return `${amountCents < 0 ? '−' : ''}$${dollars}.${cents}`;
}

/** 57380 gives "$574". */
export function formatWholeDollars(amountCents: number): string {
  return formatMoney(Math.round(amountCents / 100) * 100).slice(0, -3);
}
