import type { DocumentKind } from 'src/api/generated';

/** In display order. */
export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  rule: 'Working rules',
  contract: 'Contract references',
  safety: 'Safety code',
};
