import type { ReactNode } from 'react';

export function SpinsScreen(): ReactNode {
  return null;
}
