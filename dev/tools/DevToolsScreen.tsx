import type { ReactNode } from 'react';

import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { selectIsSignedIn } from 'src/features/auth/authSlice';
import { useAppSelector } from 'src/hooks/redux';

import { BoardTools } from './BoardTools';
import { CrashTools } from './CrashTools';
import { LoginTools } from './LoginTools';
import { PushTools } from './PushTools';
import { TimebookTools } from './TimebookTools';

export function DevToolsScreen(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <Screen title="Dev tools">
      <ScrollContent>
        <LoginTools />
        <BoardTools />
        {isSignedIn && <TimebookTools />}
        <PushTools />
        <CrashTools />
      </ScrollContent>
    </Screen>
  );
}
