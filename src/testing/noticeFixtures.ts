import type { Notice } from 'src/api/generated';

export function createNotice(fields: Partial<Notice> = {}): Notice {
  return {
    id: 'notice-1',
    kind: 'gate',
    title: 'North gate only',
    body: 'The card reader is down.',
    terminalId: 'husky',
    validFrom: null,
    validTo: null,
    publishedAt: '2027-01-12T13:00:00.123456Z',
    editedAt: null,
    ...fields,
  };
}
