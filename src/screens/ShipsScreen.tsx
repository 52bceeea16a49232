import type { ReactNode } from 'react';

export function ShipsScreen(): ReactNode {
  return null;
}
