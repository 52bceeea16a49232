import type { VesselProfile } from 'src/api/generated';
import { formatInteger } from 'src/utils/text';

const FEET_PER_METER = 3.28084;

function formatLength(meters: number | null): string | null {
  if (meters === null) return null;
  return `${formatInteger(Math.round(meters * FEET_PER_METER))} ft (${meters} m)`;
}

/** The particulars that are known, in display order. */
export function listParticulars(profile: VesselProfile): { label: string; value: string }[] {
  const values = {
    Type: profile.cargo ?? (profile.type === 'cruise' ? 'Cruise' : 'Cargo'),
    Line: profile.operator,
    Flag: profile.flag,
    Built: profile.yearBuilt,
    Length: formatLength(profile.lengthMeters),
    Beam: formatLength(profile.beamMeters),
    Draft: formatLength(profile.draftMeters),
    'Bound for': profile.destination,
    IMO: profile.imo,
    MMSI: profile.mmsi,
    'Call sign': profile.callSign,
  };
  return Object.entries(values).flatMap(([label, value]) =>
    value === null ? [] : [{ label, value: String(value) }],
  );
}
