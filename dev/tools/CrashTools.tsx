import { type ReactNode, useState } from 'react';

import { Button } from 'src/components/Button';
import { Section } from 'src/components/SectionHeader';

export function CrashTools(): ReactNode {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) throw new Error('Render error requested from the dev tools');

  return (
    <Section title="Error screen">
      <Button variant="danger" label="Throw a render error" onPress={() => setShouldThrow(true)} />
    </Section>
  );
}
