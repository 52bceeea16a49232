import { act, fireEvent, screen } from '@testing-library/react-native';

import { createBoard, createJob } from 'src/testing/boardFixtures';
import { setClock } from 'src/testing/clock';
import { inertPush } from 'src/testing/inertPush';
import { renderApp } from 'src/testing/renderApp';
import { renderTimebook } from 'src/testing/renderTimebook';
import { createPhoto, createVesselProfile, SHIP_FIXTURE_TIME } from 'src/testing/shipFixtures';
import { createFakePhotoPicker } from 'src/testing/shipServices';
import { createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(SHIP_FIXTURE_TIME));

function renderProfile({ photos = [], responses = {}, ...options } = {}) {
  return renderApp({
    path: 'ships/star',
    responses: {
      'GET /vessels/star': createVesselProfile(),
      'GET /vessels/star/photos': () => [...photos],
      'POST /vessels/star/photos': () => photos.push(createPhoto({ isOwn: true })),
      ...responses,
    },
    ...options,
  });
}

async function choosePhoto(sourceLabel) {
  fireEvent.press(await screen.findByText('Add photo'));
  fireEvent.press(screen.getByText(sourceLabel));
}

function renderJob(profile) {
  const board = createBoard({
    id: 'board',
    date: '2027-01-12',
    jobs: [createJob({ id: 'job', vesselName: 'EXAMPLE STAR', terminalId: 'husky' })],
  });
  return renderProfile({
    path: 'boards/board/jobs/job',
    responses: { 'GET /boards/board': board, 'GET /vessels/by-name': profile },
  });
}

test('a guest reads the lashing notes and particulars', async () => {
  await renderProfile({ user: 'guest' });

  expect(await screen.findByText('Long rods aft.')).toBeOnTheScreen();
  expect(screen.getByText('1,099 ft (335 m)')).toBeOnTheScreen();
});

test('a guest is asked to sign in to add a photo', async () => {
  await renderProfile({ user: 'guest' });

  fireEvent.press(await screen.findByText('Add photo'));

  expect(screen.getByText('Sign in to add your photos of this ship.')).toBeOnTheScreen();
});

test('an added photo appears in the gallery', async () => {
  await renderProfile();

  await choosePhoto('From library');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('an upload under way shows a progress bar', async () => {
  await renderProfile({ responses: { 'POST /vessels/star/photos': () => new Promise(() => {}) } });

  await choosePhoto('Take photo');

  expect(await screen.findByRole('progressbar', { name: 'Sending photo' })).toBeOnTheScreen();
});

test('a photo that could not be sent is kept for another try', async () => {
  const phone = await renderProfile();
  await screen.findByText('Add photo');
  phone.setIsOnline(false);
  await choosePhoto('Take photo');
  await screen.findByText('Photo not sent');

  phone.setIsOnline(true);
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('a denied permission offers the settings', async () => {
  const photoPicker = createFakePhotoPicker({ pickPhoto: async () => 'denied' });
  await renderProfile({ services: { photoPicker } });

  await choosePhoto('Take photo');
  fireEvent.press(await screen.findByText('Open settings'));

  expect(photoPicker.openSettings).toHaveBeenCalledTimes(1);
});

test('the uploader sees a hidden photo as under review', async () => {
  await renderProfile({ photos: [createPhoto({ isOwn: true, isHidden: true })] });

  expect(await screen.findByText('Under review')).toBeOnTheScreen();
});

test('another member’s photo cannot be deleted', async () => {
  await renderProfile({ photos: [createPhoto()] });

  fireEvent.press(await screen.findByLabelText('Photo 1 of 1'));

  await screen.findByLabelText('Report photo');
  expect(screen.queryByLabelText('Delete photo')).toBeNull();
});

test('the photo viewer does not cover a screen that a notification opens', async () => {
  const onOpen = jest.fn(inertPush.onOpen);
  await renderProfile({ photos: [createPhoto()], services: { push: { ...inertPush, onOpen } } });
  fireEvent.press(await screen.findByLabelText('Photo 1 of 1'));
  const [tapNotification] = onOpen.mock.lastCall;

  act(() => tapNotification({ boardId: 'board' }));

  expect(screen.queryByLabelText('Report photo', { includeHiddenElements: true })).toBeNull();
});

test('another member’s photo can be reported', async () => {
  await renderProfile({ photos: [createPhoto()] });
  fireEvent.press(await screen.findByLabelText('Photo 1 of 1'));

  fireEvent.press(screen.getByLabelText('Report photo'));

  expect(await screen.findByText(/Block this person/)).toBeOnTheScreen();
});

test('a worker sees only their shifts on this ship, however they typed its name', async () => {
  await renderTimebook({
    path: 'ships/star',
    responses: { 'GET /vessels/star': createVesselProfile() },
    shifts: [
      createShift({ date: '2026-10-14', vesselName: 'Example Star' }),
      createShift({ date: '2026-10-15', vesselName: 'M/V example-star', minutes: 300 }),
      createShift({ date: '2026-10-16', vesselName: 'Example Starling' }),
    ],
  });

  expect(await screen.findByText('2 shifts · 13 h')).toBeOnTheScreen();
});

test('a job links to its ship’s profile', async () => {
  await renderJob(createVesselProfile());

  fireEvent.press(await screen.findByText('Husky · sails Thu 4:00 AM'));

  expect(await screen.findByText('Lashing notes')).toBeOnTheScreen();
});

test('a job’s unknown ship is not a link', async () => {
  await renderJob(null);

  expect(await screen.findByText('Example Star')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Example Star/ })).toBeNull();
});
