import type { ReactNode } from 'react';

import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { PushStatusBanner } from 'src/features/push/components/PushStatusBanner';
import { PushToggles } from 'src/features/push/components/PushToggles';

export function NotificationsScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <ScrollContent>
        <PushStatusBanner />
        <PushToggles />
      </ScrollContent>
    </Screen>
  );
}
