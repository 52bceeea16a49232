import type { ReactNode } from 'react';

import { Discussion } from 'src/features/community/components/Discussion';

export function CommunityScreen(): ReactNode {
  return <Discussion />;
}
