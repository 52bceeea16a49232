import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import { renderApp, restartApp } from 'src/testing/renderApp';
import { createSpinDays } from 'src/testing/spinFixtures';
import { ErrorResponse } from 'src/testing/testServices';

// Metro takes the library's source. In its compiled form, Babel cannot find the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const SPINS = {
  workNumber: '9000001',
  name: null,
  days: createSpinDays(96, 340, 5, 'blank', 'notPosted', 'notPosted', 'notPosted', 'notPosted'),
};

beforeEach(() => setClock('2027-01-12T05:00:00-08:00'));

function renderSpins(responses = {}, path = 'spins') {
  return renderApp({
    path,
    user: { workNumber: '9000001' },
    responses: { 'GET /spins/mine': SPINS, 'GET /watch-list': [], ...responses },
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('my spin', () => {
  test('acceptance check 7: a saved number shows today’s A, B and C without input', async () => {
    await renderSpins();

    expect(await screen.findByLabelText('Today, B list: 96')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, A list: no spin')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, C list: no spin')).toBeOnTheScreen();
  });

  test('the best day is marked, beside its ships', async () => {
    await renderSpins({
      'GET /vessel-calls': [{ arrive: '2027-01-14T16:00:00Z', vesselType: 'cargo' }],
    });

    expect(
      await screen.findByLabelText('Thursday: 5 on B · Best day · 1 ship due'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['notOnSheet', 'Not on the sheet'],
    ['notPosted', 'Not posted yet'],
    ['blank', 'No spin'],
  ])('the status %s reads "%s"', async (status, expectedText) => {
    await renderSpins({ 'GET /spins/mine': { ...SPINS, days: createSpinDays(status) } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offline on the next day, a tab that was never opened shows that day', async () => {
    const phone = await renderSpins({}, 'dispatch');
    phone.setIsOnline(false);
    setClock('2027-01-13T05:00:00-08:00');

    await restartApp(phone, 'spins');

    expect(await screen.findByLabelText('Today, B list: 340')).toBeOnTheScreen();
    expect(await screen.findByText('Offline. Spins as of Jan 12, 5:00 AM')).toBeOnTheScreen();
  });

  test('the spins of an earlier number are not shown for a new one', async () => {
    const phone = await renderSpins();
    await screen.findByLabelText('Today, B list: 96');
    act(() => phone.setIsOnline(false));

    pressButton('Change');
    fireEvent.changeText(screen.getByLabelText('Work number'), '9000002');
    pressButton('Save number');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Today, B list: 96')).toBeNull();
  });

  test('the form explains an invalid number', async () => {
    await renderApp({ path: 'spins' });

    fireEvent.changeText(await screen.findByLabelText('Work number'), '12');
    pressButton('Show my spins');

    expect(screen.getByText('A work number has 3 to 7 digits.')).toBeOnTheScreen();
  });
});

describe('look-ups', () => {
  test('a refused look-up shows the server’s message', async () => {
    await renderSpins({ 'POST /lift-list/search': new ErrorResponse(429, 'Too many look-ups.') });

    fireEvent.press(screen.getByRole('radio', { name: 'Lift list' }));
    pressButton('Look up my number');

    expect(await screen.findByText('Too many look-ups.')).toBeOnTheScreen();
  });

  test.each([
    [true, 'No earnings found'],
    [false, 'Not posted yet'],
  ])('a clerk without earnings, with isPosted %s, reads "%s"', async (isPosted, expectedText) => {
    await renderSpins({
      'POST /clerk-earnings/search': { workNumber: '9000001', periods: [], isPosted },
    });

    fireEvent.press(screen.getByRole('radio', { name: 'Clerks' }));
    pressButton('Look up my number');

    expect(await screen.findByRole('heading', { name: expectedText })).toBeOnTheScreen();
  });
});

describe('watch list', () => {
  function renderWatchList(labels, responses = {}) {
    const items = labels.map((label) => ({ ...SPINS, id: `id-${label}`, label }));
    return renderSpins({ 'GET /watch-list': items, ...responses }, 'detective');
  }

  async function performAction(label, actionName) {
    const row = await screen.findByLabelText(new RegExp(`^${label}, `));
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  }

  test('it is readable offline', async () => {
    const phone = await renderWatchList(['Dad']);
    phone.setIsOnline(false);

    await restartApp(phone, 'detective');

    expect(
      await screen.findByLabelText('Dad, 9000001 · Tomorrow 340. Today: 96 on B'),
    ).toBeOnTheScreen();
  });

  test('a screen reader can reorder it', async () => {
    const phone = await renderWatchList(['Dad', 'Jo'], { 'PUT /watch-list/order': null });

    await performAction('Dad', 'moveDown');

    await waitFor(() =>
      expect(phone.requests).toContainEqual(
        expect.objectContaining({ body: { ids: ['id-Jo', 'id-Dad'] } }),
      ),
    );
  });

  test('a removal that was not saved is taken back', async () => {
    const phone = await renderWatchList(['Dad'], {
      'DELETE /watch-list/id-Dad': new ErrorResponse(503, 'Try again soon.'),
    });
    await screen.findByText('Dad');
    delete phone.responses['GET /watch-list'];

    await performAction('Dad', 'remove');

    expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
    expect(screen.getByText('Dad')).toBeOnTheScreen();
  });

  test('a full list says so instead of opening the form', async () => {
    await renderWatchList([...'ABCDEFGHIJKLMNOPQRST']);
    await screen.findByText('20 of 20');

    pressButton('Add a number');

    expect(
      await screen.findByText('You can watch up to 20 numbers. Remove one first.'),
    ).toBeOnTheScreen();
  });
});
