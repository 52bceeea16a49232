import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type MapFeatureInput,
  useCreateMapFeatureMutation,
  useDeleteMapFeatureMutation,
  useListMapFeaturesQuery,
  useUpdateMapFeatureMutation,
} from 'src/api/generated';
import { FEATURE_KINDS, FEATURE_LABELS } from 'src/features/map/mapItems';
import {
  defineCheckbox,
  defineSelect,
  defineText,
  type FieldDefinitions,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { formatPosition, POSITION_FIELDS } from 'web/features/resources/commonFields';
import { ResourceTable } from 'web/features/resources/ResourceTable';

const KIND_OPTIONS = FEATURE_KINDS.map((kind) => ({
  value: kind,
  label: FEATURE_LABELS[kind].singular,
}));

const fields: FieldDefinitions<MapFeatureInput> = {
  name: defineText('Name', { isHalfWidth: true }),
  kind: defineSelect('Layer', KIND_OPTIONS),
  ...POSITION_FIELDS,
  isApproximate: defineCheckbox('The position is approximate', { hint: 'The map says so.' }),
};

export function MapFeaturesPage(): ReactNode {
  const [createMapFeature] = useCreateMapFeatureMutation();
  const [updateMapFeature] = useUpdateMapFeatureMutation();
  const [deleteMapFeature] = useDeleteMapFeatureMutation();

  return (
    <Page title="Map features" description="The berths, anchorages and halls on the app’s map.">
      <ResourceTable
        noun="map feature"
        icon={MapPin}
        emptyMessage="Add a berth, an anchorage or a hall."
        query={useListMapFeaturesQuery()}
        selectRows={(features) => features}
        getKey={({ id }) => id}
        getName={({ name }) => name}
        columns={[
          { header: 'Name', getText: ({ name }) => name, format: 'long' },
          { header: 'Layer', getText: ({ kind }) => FEATURE_LABELS[kind].singular },
          { header: 'Position', getText: formatPosition },
          { header: 'Accuracy', getText: (row) => (row.isApproximate ? 'Approximate' : 'Exact') },
        ]}
        create={{ fields, save: (mapFeatureInput) => createMapFeature({ mapFeatureInput }) }}
        update={{
          fields,
          save: (mapFeatureInput, { id }) => updateMapFeature({ featureId: id, mapFeatureInput }),
        }}
        remove={{
          consequence: 'It leaves the map.',
          save: ({ id }) => deleteMapFeature({ featureId: id }),
        }}
      />
    </Page>
  );
}
