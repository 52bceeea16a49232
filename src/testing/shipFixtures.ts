import type { ShipPhoto, Vessel, VesselCall, VesselProfile } from 'src/api/generated';

/** Tuesday noon at the port. The fixtures' times are relative to it. */
export const SHIP_FIXTURE_TIME = '2027-01-12T12:00:00-08:00';

export function createVessel(overrides: Partial<Vessel> = {}): Vessel {
  return {
    id: 'star',
    mmsi: '999000001',
    imo: null,
    name: 'EXAMPLE STAR',
    type: 'cargo',
    cargo: 'Containers',
    status: 'inbound',
    isConfirmed: true,
    callId: 'call-1',
    terminalId: 'pierce-county',
    eta: '2027-01-12T14:00:00-08:00',
    isEtaEstimated: false,
    etd: '2027-01-14T04:00:00-08:00',
    isAtAnchor: false,
    anchorageName: null,
    distanceNauticalMiles: 31.2,
    lat: 47.78,
    lon: -122.44,
    heading: 178,
    speedKnots: 14.2,
    positionAt: '2027-01-12T11:59:00-08:00',
    ...overrides,
  };
}

export function createCall(overrides: Partial<VesselCall> = {}): VesselCall {
  return {
    id: 'call-1',
    vesselId: 'star',
    vesselName: 'EXAMPLE STAR',
    vesselType: 'cargo',
    cargo: 'Containers',
    terminalId: 'pierce-county',
    arrive: '2027-01-12T14:00:00-08:00',
    depart: '2027-01-14T04:00:00-08:00',
    voyage: null,
    isManual: false,
    ...overrides,
  };
}

export function createVesselProfile(overrides: Partial<VesselProfile> = {}): VesselProfile {
  return {
    id: 'star',
    name: 'EXAMPLE STAR',
    type: 'cargo',
    mmsi: '999000001',
    imo: null,
    cargo: 'Containers',
    operator: null,
    flag: null,
    yearBuilt: null,
    lengthMeters: 335,
    beamMeters: null,
    lashingNotes: 'Long rods aft.',
    callSign: null,
    draftMeters: null,
    destination: null,
    radar: createVessel(),
    calls: [createCall()],
    lastFeedMessageAt: '2027-01-12T11:59:00-08:00',
    ...overrides,
  };
}

export function createPhoto(overrides: Partial<ShipPhoto> = {}): ShipPhoto {
  return {
    id: 'photo-1',
    vesselId: 'star',
    url: '/media/photo.jpg',
    thumbnailUrl: '/media/thumbnail.jpg',
    width: 1200,
    height: 800,
    createdAt: '2027-01-10T09:00:00-08:00',
    isHidden: false,
    isOwn: false,
    ...overrides,
  };
}
