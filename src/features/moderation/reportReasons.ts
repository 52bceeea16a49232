import type { ReportReason } from 'src/api/generated';

export const REPORT_REASONS: Record<ReportReason, { label: string; description: string }> = {
  abuse: { label: 'Abuse', description: 'Threats, harassment, hate or sexual content' },
  privacy: { label: 'Private details', description: 'Someone’s number, address or pay' },
  spam: { label: 'Spam', description: 'Ads, scams or the same thing again and again' },
  other: { label: 'Something else', description: 'An editor should take a look' },
};
