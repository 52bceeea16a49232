import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { DocumentReader } from 'src/features/documents/components/DocumentReader';
import { DOCUMENT_KIND_LABELS } from 'src/features/documents/documentKinds';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import type { RootScreenProps } from 'src/navigation/routes';

export function DocumentScreen({ route, navigation }: RootScreenProps<'Document'>): ReactNode {
  const { documentId, searchText, blockIndex } = route.params;
  const query = useCachedQuery(api.endpoints.listDocuments, undefined);
  const document = query.currentData?.find(({ id }) => id === documentId);

  return (
    <Screen title={document ? DOCUMENT_KIND_LABELS[document.kind] : 'Rules'}>
      {document ? (
        <DocumentReader
          key={documentId}
          document={document}
          banner={<StaleBanner query={query} subject="Text" />}
          initialSearchText={searchText}
          initialBlockIndex={blockIndex}
        />
      ) : (
        <ScrollContent>
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon={FileX}
                title="This document was removed"
                message="A newer version may have taken its place."
                action={{ label: 'See all rules', onPress: () => navigation.popTo('Rules') }}
              />
            )}
          </QueryBoundary>
        </ScrollContent>
      )}
    </Screen>
  );
}
