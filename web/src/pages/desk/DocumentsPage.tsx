import { BookOpen } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type DocumentInput,
  useCreateDocumentMutation,
  useDeleteDocumentMutation,
  useListDocumentsQuery,
  useUpdateDocumentMutation,
} from 'src/api/generated';
import { DOCUMENT_KIND_LABELS } from 'src/features/documents/documentKinds';
import { formatDateWithYear } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import {
  defineLongText,
  defineSelect,
  defineText,
  type FieldDefinitions,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { createOptions } from 'web/components/SegmentedControl';
import { ResourceTable } from 'web/features/resources/ResourceTable';

const fields: FieldDefinitions<DocumentInput> = {
  title: defineText('Title', { isHalfWidth: true }),
  kind: defineSelect('Type', createOptions(DOCUMENT_KIND_LABELS)),
  body: defineLongText('Text', {
    hint: 'Each line is a paragraph. Start a line with “# ” to make it a heading.',
    rowCount: 16,
  }),
};

export function DocumentsPage(): ReactNode {
  const [createDocument] = useCreateDocumentMutation();
  const [updateDocument] = useUpdateDocumentMutation();
  const [deleteDocument] = useDeleteDocumentMutation();

  return (
    <Page
      title="Documents"
      description="Working rules, contract references and the safety code. Workers search them in the app."
    >
      <ResourceTable
        noun="document"
        icon={BookOpen}
        emptyMessage="Add a document and paste its text."
        query={useListDocumentsQuery()}
        selectRows={(documents) => documents}
        getKey={({ id }) => id}
        getName={({ title }) => title}
        columns={[
          { header: 'Title', getText: ({ title }) => title, format: 'long' },
          { header: 'Type', getText: ({ kind }) => DOCUMENT_KIND_LABELS[kind] },
          { header: 'Updated', getText: (row) => formatDateWithYear(getPortDate(row.updatedAt)) },
        ]}
        create={{ fields, save: (documentInput) => createDocument({ documentInput }) }}
        update={{
          fields,
          save: (documentInput, { id }) => updateDocument({ documentId: id, documentInput }),
        }}
        remove={{
          consequence: 'Its text is deleted for good.',
          save: ({ id }) => deleteDocument({ documentId: id }),
        }}
      />
    </Page>
  );
}
