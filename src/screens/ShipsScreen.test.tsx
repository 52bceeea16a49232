import { act, fireEvent, screen } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import { renderApp, restartApp } from 'src/testing/renderApp';
import { createCall, createVessel, SHIP_FIXTURE_TIME } from 'src/testing/shipFixtures';

const VESSEL_LIST = {
  lastFeedMessageAt: '2027-01-12T11:59:00-08:00',
  vessels: [
    createVessel(),
    createVessel({
      id: 'dream',
      name: 'EXAMPLE DREAM',
      type: 'cruise',
      status: 'scheduled',
      callId: 'call-2',
      terminalId: 'pier-91',
      lat: null,
      lon: null,
    }),
  ],
};
const HALL = { id: 'hall', kind: 'hall', name: 'Local 23', lat: 47.2, lon: -122.4 };

function renderAsGuest(path, services?) {
  return renderApp({
    path,
    user: 'guest',
    services,
    responses: {
      'GET /vessels': VESSEL_LIST,
      'GET /vessels/999000001/track': [
        { lat: 48, lon: -122.6 },
        { lat: 47.78, lon: -122.44 },
      ],
      'GET /map-features': [{ ...HALL, isApproximate: true }],
      'GET /vessel-calls': [createCall({ arrive: '2027-01-13T01:00:00-08:00' })],
    },
  });
}

beforeEach(() => setClock(SHIP_FIXTURE_TIME));

describe('the list', () => {
  test('a row gives the status, terminal and ETA', async () => {
    await renderAsGuest('ships');

    expect(
      await screen.findByLabelText('Example Star, Inbound, PCT · 14 kn · 31 nm out, ETA 2:00 PM'),
    ).toBeOnTheScreen();
  });

  test('the Cruise chip keeps only cruise ships', async () => {
    await renderAsGuest('ships');

    fireEvent.press(await screen.findByText('Cruise 1'));

    expect(screen.getByText('Example Dream')).toBeOnTheScreen();
    expect(screen.queryByText('Example Star')).toBeNull();
  });

  test('search matches a terminal', async () => {
    await renderAsGuest('ships');
    await screen.findByText('Example Dream');

    fireEvent.changeText(screen.getByLabelText('Ship or terminal'), 'pierce');

    expect(screen.getByText('Example Star')).toBeOnTheScreen();
    expect(screen.queryByText('Example Dream')).toBeNull();
  });

  test('offline, the last ships are shown with a stale tag after 10 minutes', async () => {
    const phone = await renderAsGuest('ships');
    await screen.findByText('Positions 1 min ago');
    expect(screen.queryByText('Stale')).toBeNull();

    phone.setIsOnline(false);
    setClock('2027-01-12T12:09:00-08:00');
    await restartApp(phone, 'ships');

    expect(await screen.findByText('Stale')).toBeOnTheScreen();
    expect(screen.getByText('Example Star')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('a ship without a position has no marker', async () => {
    await renderAsGuest('map');

    expect(await screen.findByLabelText('Example Star, Inbound')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Example Dream/)).toBeNull();
  });

  test('a tap on a marker shows its track', async () => {
    await renderAsGuest('map');

    fireEvent.press(await screen.findByLabelText('Example Star, Inbound'));

    expect(await screen.findByLabelText('Track of 2 points')).toBeOnTheScreen();
  });

  test('a layer can be switched off', async () => {
    await renderAsGuest('map');
    await screen.findByLabelText('Local 23, Union hall · approximate location');

    fireEvent.press(screen.getByLabelText('Layers'));
    fireEvent(screen.getByLabelText('Union halls'), 'valueChange', false);

    expect(screen.queryByLabelText(/Local 23/, { includeHiddenElements: true })).toBeNull();
  });

  test('without a map key the markers are listed', async () => {
    await renderAsGuest('map', { MapView: null });

    expect(await screen.findByText('Ships with a position')).toBeOnTheScreen();
    expect(await screen.findByText('Local 23')).toBeOnTheScreen();
  });

  test('a map that has not loaded after 20 seconds gives way to the list', async () => {
    // Testing Library would take a Jest spy for fake timers.
    const startTimer = globalThis.setTimeout;
    let expireTimeout;
    globalThis.setTimeout = (callback, delayMs, ...parameters) => {
      if (delayMs === 20_000) expireTimeout = callback;
      return startTimer(callback, delayMs, ...parameters);
    };
    await renderAsGuest('map', { MapView: () => null });
    globalThis.setTimeout = startTimer;

    act(expireTimeout);

    expect(screen.getByText('The map did not load. These are its markers.')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  test('a tap on a day lists its calls', async () => {
    await renderAsGuest('ship-calendar');

    fireEvent.press(await screen.findByLabelText('Wednesday, Jan 13 · 1 arrival'));

    expect(screen.getByText('from 1:00 AM')).toBeOnTheScreen();
  });

  test('the next month is requested by its port dates', async () => {
    const phone = await renderAsGuest('ship-calendar');

    fireEvent.press(await screen.findByLabelText('Next month'));
    await screen.findByText('Monday, Feb 1');

    expect(phone.requests.at(-1).params).toEqual({
      firstDate: '2027-02-01',
      lastDate: '2027-02-28',
    });
  });
});
