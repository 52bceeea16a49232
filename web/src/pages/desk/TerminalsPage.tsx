import { Anchor } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type TerminalInput,
  useCreateTerminalMutation,
  useListTerminalsQuery,
  useUpdateTerminalMutation,
} from 'src/api/generated';
import { colorsByScheme } from 'src/theme/tokens';
import { defineList, defineText, type FieldDefinitions } from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { TerminalLabel } from 'web/components/Pill';
import { formatPosition, POSITION_FIELDS } from 'web/features/resources/commonFields';
import { ResourceTable } from 'web/features/resources/ResourceTable';

const fields: FieldDefinitions<TerminalInput> = {
  name: defineText('Name'),
  shortName: defineText('Short name', { isHalfWidth: true }),
  color: defineText('Color', { inputType: 'color', isHalfWidth: true }),
  aliases: defineList('Also written', {
    hint: 'Other spellings in files, with commas between them',
  }),
  ...POSITION_FIELDS,
};

export function TerminalsPage(): ReactNode {
  const [createTerminal] = useCreateTerminalMutation();
  const [updateTerminal] = useUpdateTerminalMutation();

  return (
    <Page
      title="Terminals"
      description="Boards and uploads match a terminal by any of its names. Shifts refer to them, so none can be deleted."
    >
      <ResourceTable
        noun="terminal"
        icon={Anchor}
        emptyMessage="Add a terminal before you publish a board."
        query={useListTerminalsQuery()}
        selectRows={(terminals) => terminals}
        getKey={({ id }) => id}
        getName={({ name }) => name}
        columns={[
          {
            header: 'Terminal',
            getText: ({ name }) => name,
            render: (terminal) => <TerminalLabel terminal={terminal} />,
          },
          { header: 'Short name', getText: ({ shortName }) => shortName },
          { header: 'Also written', getText: ({ aliases }) => aliases.join(', '), format: 'long' },
          { header: 'Position', getText: formatPosition },
        ]}
        create={{
          fields,
          initialValues: { color: colorsByScheme.light.accentFill },
          save: (terminalInput) => createTerminal({ terminalInput }),
        }}
        update={{
          fields,
          save: (terminalInput, { id }) => updateTerminal({ terminalId: id, terminalInput }),
        }}
      />
    </Page>
  );
}
