import type { ReactNode } from 'react';

import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';

import { BoardTools } from './BoardTools';
import { CrashTools } from './CrashTools';
import { LoginTools } from './LoginTools';

export function DevToolsScreen(): ReactNode {
  return (
    <Screen title="Dev tools">
      <ScrollContent>
        <LoginTools />
        <BoardTools />
        <CrashTools />
      </ScrollContent>
    </Screen>
  );
}
