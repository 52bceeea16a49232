import type { ReactNode } from 'react';

import { Screen } from 'src/components/Screen';
import { DocumentList } from 'src/features/documents/components/DocumentList';

export function RulesScreen(): ReactNode {
  return (
    <Screen title="Rules">
      <DocumentList />
    </Screen>
  );
}
