import type { VesselType } from 'src/api/generated';

export const VESSEL_TYPE_LABELS: Record<VesselType, string> = { cargo: 'Cargo', cruise: 'Cruise' };
