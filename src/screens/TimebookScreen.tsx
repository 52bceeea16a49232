import type { ReactNode } from 'react';

export function TimebookScreen(): ReactNode {
  return null;
}
