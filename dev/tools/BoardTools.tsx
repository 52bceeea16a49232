import type { ReactNode } from 'react';

import type { BoardKind, DispatchSession } from 'src/api/generated';
import { Section } from 'src/components/SectionHeader';
import { ShortcutRow } from 'src/components/ShortcutRow';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useServices } from 'src/hooks/useServices';

export function BoardTools(): ReactNode {
  const { httpClient } = useServices();

  function publishBoard(session: DispatchSession, kind: BoardKind): void {
    httpClient
      .sendRequest({ method: 'POST', url: '/dev/boards', body: { session, kind } })
      .then(
        () => showToast({ message: `Published the ${kind} ${session} board.` }),
        showErrorToast,
      );
  }

  return (
    <Section title="Publish a board">
      {(['Day', 'Night'] as const).map((session) => (
        <ShortcutRow
          key={session}
          shortcuts={(['early', 'final'] as const).map((kind) => ({
            label: `${session}, ${kind}`,
            onPress: () => publishBoard(session, kind),
          }))}
        />
      ))}
    </Section>
  );
}
