import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { getErrorMessage, isApiError } from 'src/services/apiError';
import type { Tone } from 'src/theme/tokens';

const ICONS_BY_TONE: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  onRetry?: () => unknown;
  children: ReactNode;
}

export function Banner({ tone = 'neutral', onRetry, children }: BannerProps): ReactNode {
  const Icon = ICONS_BY_TONE[tone];

  return (
    <div className="banner" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon size={18} />
      <div className="grow">{children}</div>
      {onRetry && (
        <button type="button" className="banner-action" onClick={onRetry}>
          Retry
        </button>
      )}
    </div>
  );
}

export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactNode {
  if (!error) return null;
  // The server would refuse the same input again.
  const isInputRefused = isApiError(error) && (error.status === 413 || error.status === 422);

  return (
    <Banner tone="danger" onRetry={isInputRefused ? undefined : onRetry}>
      {getErrorMessage(error)}
    </Banner>
  );
}
