import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';

import { Page } from 'web/components/Page';
import { SegmentedControl } from 'web/components/SegmentedControl';
import { ClerkEarningsUpload } from 'web/features/uploads/ClerkEarningsUpload';
import { LiftListUpload } from 'web/features/uploads/LiftListUpload';
import { ShipScheduleUpload } from 'web/features/uploads/ShipScheduleUpload';
import { SpinsUpload } from 'web/features/uploads/SpinsUpload';
import { TidesUpload } from 'web/features/uploads/TidesUpload';
import { NotFoundPage } from 'web/pages/guest/FallbackPages';

const UPLOADS = [
  { value: 'spins', label: 'Spins', Upload: SpinsUpload },
  { value: 'lift-list', label: 'Lift list', Upload: LiftListUpload },
  { value: 'clerk-earnings', label: 'Clerk earnings', Upload: ClerkEarningsUpload },
  { value: 'ship-schedule', label: 'Ship schedule', Upload: ShipScheduleUpload },
  { value: 'tides', label: 'Tides', Upload: TidesUpload },
];

export function UploadsPage(): ReactNode {
  const navigate = useNavigate();
  const { uploadName = 'spins' } = useParams();
  const Upload = UPLOADS.find(({ value }) => value === uploadName)?.Upload;
  if (!Upload) return <NotFoundPage />;

  return (
    <Page title="Uploads" description="A file with any error publishes nothing.">
      <SegmentedControl
        label="What to upload"
        appearance="chips"
        options={UPLOADS}
        value={uploadName}
        onChange={(name) => navigate(`/desk/uploads/${name}`)}
      />
      <Upload />
    </Page>
  );
}
