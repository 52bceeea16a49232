import { Ship } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  useCreateVesselMutation,
  useDeleteVesselMutation,
  useListVesselParticularsQuery,
  useUpdateVesselMutation,
  type VesselInput,
} from 'src/api/generated';
import { formatShipName } from 'src/utils/shipName';
import {
  defineLongText,
  defineNumber,
  defineSelect,
  defineText,
  type FieldDefinitions,
  makeOptional,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { createOptions } from 'web/components/SegmentedControl';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { VESSEL_TYPE_LABELS } from 'web/features/ships/vesselTypes';

const isHalfWidth = true;

const fields: FieldDefinitions<VesselInput> = {
  name: defineText('Name', { isHalfWidth }),
  type: defineSelect('Type', createOptions(VESSEL_TYPE_LABELS)),
  lashingNotes: makeOptional(defineLongText('Lashing notes', { hint: 'Guests can read these.' })),
  mmsi: makeOptional(defineText('MMSI', { hint: '9 digits', inputMode: 'numeric', isHalfWidth })),
  imo: makeOptional(defineText('IMO', { hint: '7 digits', inputMode: 'numeric', isHalfWidth })),
  cargo: makeOptional(defineText('Cargo', { isHalfWidth })),
  operator: makeOptional(defineText('Operator', { isHalfWidth })),
  flag: makeOptional(defineText('Flag', { isHalfWidth })),
  yearBuilt: makeOptional(defineNumber('Year built')),
  lengthMeters: makeOptional(defineNumber('Length in meters')),
  beamMeters: makeOptional(defineNumber('Beam in meters')),
};

export function ShipProfilesPage(): ReactNode {
  const [createVessel] = useCreateVesselMutation();
  const [updateVessel] = useUpdateVesselMutation();
  const [deleteVessel] = useDeleteVesselMutation();

  return (
    <Page title="Ship profiles" description="Particulars and lashing notes.">
      <ResourceTable
        noun="ship"
        icon={Ship}
        emptyMessage="Ships appear here from the schedule and from AIS. You can also add one."
        query={useListVesselParticularsQuery()}
        selectRows={(vessels) => vessels}
        getKey={({ id }) => id}
        getName={({ name }) => formatShipName(name)}
        columns={[
          { header: 'Ship', getText: ({ name }) => formatShipName(name), format: 'long' },
          { header: 'Type', getText: ({ cargo, type }) => cargo ?? VESSEL_TYPE_LABELS[type] },
          { header: 'MMSI', getText: ({ mmsi }) => mmsi },
          { header: 'Lashing notes', getText: ({ lashingNotes }) => lashingNotes, format: 'long' },
        ]}
        create={{
          fields,
          initialValues: { type: 'cargo' },
          save: (vesselInput) => createVessel({ vesselInput }),
        }}
        update={{
          fields,
          save: (vesselInput, { id }) => updateVessel({ vesselId: id, vesselInput }),
        }}
        remove={{
          consequence: 'Its calls, lashing notes and photos are deleted with it.',
          save: ({ id }) => deleteVessel({ vesselId: id }),
        }}
      />
    </Page>
  );
}
