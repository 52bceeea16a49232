import type { ReactNode } from 'react';

import { VesselRadar } from 'src/features/ships/components/VesselRadar';

export function ShipsScreen(): ReactNode {
  return <VesselRadar />;
}
