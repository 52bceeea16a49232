import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, restartApp } from 'src/testing/renderApp';
import { fillField, pressControl } from 'src/testing/renderTimebook';
import { createPhoto, createVesselProfile } from 'src/testing/shipFixtures';
import { ErrorResponse } from 'src/testing/testServices';

const POST = {
  id: 'post-1',
  audience: 'All',
  authorName: 'Avery',
  title: 'Parking',
  body: 'The north lot is open.',
  createdAt: '2027-01-10T13:00:00Z',
  lastActivityAt: '2027-01-10T13:00:00Z',
  replyCount: 0,
  isOwn: false,
  isUnderReview: false,
  isDeleted: false,
};
const THREAD = { post: POST, replies: [] };
const user = { displayName: 'Wren' };

async function typePost(body = 'The north lot is open.') {
  await fillField('Title', 'Parking');
  await fillField('Message', body);
}

function listSentIds(phone) {
  return phone.requests.filter(({ route }) => route === 'POST /posts').map(({ body }) => body.id);
}

test('the last posts are shown after a restart without signal', async () => {
  const responses = { 'GET /posts': { items: [POST], nextCursor: null } };
  const phone = await renderApp({ path: 'community', responses });
  await screen.findByText('Parking');
  await act(async () => phone.setIsOnline(false));

  await restartApp(phone, 'community');

  expect(await screen.findByText(/Offline. Posts as of/)).toBeOnTheScreen();
  expect(screen.getByText('Parking')).toBeOnTheScreen();
});

test('a cached thread is not shown once the server has hidden it', async () => {
  const responses = { 'GET /posts/post-1': THREAD };
  const phone = await renderApp({ path: 'posts/post-1', responses });
  await screen.findByText('Parking');
  phone.responses['GET /posts/post-1'] = new ErrorResponse(404);

  await restartApp(phone, 'posts/post-1');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText('Parking')).toBeNull();
});

test('a failed post is retried after a restart with the same text and id', async () => {
  const phone = await renderApp({ path: 'new-post', user });
  await typePost();
  await pressControl('Post');
  await screen.findByText(/Your draft is saved/);

  await restartApp(phone, 'new-post');
  await pressControl('Post');

  const [firstAttempt, retry] = phone.requests.filter(({ route }) => route === 'POST /posts');
  expect(retry.body).toEqual({ ...firstAttempt.body, body: 'The north lot is open.' });
});

test('a sent post leaves no draft', async () => {
  const phone = await renderApp({ path: 'new-post', user, responses: { 'POST /posts': THREAD } });
  await typePost();
  await pressControl('Post');
  await screen.findByText('No replies yet');

  await restartApp(phone, 'new-post');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('a draft whose earlier version was posted gets a new id', async () => {
  const responses = { 'POST /posts': new ErrorResponse(409, 'Already posted.', 'already_posted') };
  const phone = await renderApp({ path: 'new-post', user, responses });
  await typePost();

  await pressControl('Post');
  await pressControl('Post');

  expect(new Set(listSentIds(phone)).size).toBe(2);
});

test('the counter counts an emoji as one character', async () => {
  await renderApp({ path: 'new-post', user });

  await typePost('🚢 in');

  expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
});

test('a message of 2,001 characters is not sent', async () => {
  const phone = await renderApp({ path: 'new-post', user });
  await typePost('x'.repeat(2001));

  await pressControl('Post');

  expect(await screen.findByText('Keep it to 2,000 characters.')).toBeOnTheScreen();
  expect(listSentIds(phone)).toEqual([]);
});

test('a sent reply is shown even if the refetch fails', async () => {
  const reply = { ...POST, id: 'reply-1', body: 'Thanks.', isOwn: true };
  const responses = {
    'GET /posts/post-1': THREAD,
    'POST /posts/post-1/replies': { post: POST, replies: [reply] },
  };
  const phone = await renderApp({ path: 'posts/post-1', user, responses });
  await fillField('Reply', 'Thanks.');
  delete phone.responses['GET /posts/post-1'];

  await pressControl('Send reply');

  expect(await screen.findByText('Thanks.')).toBeOnTheScreen();
});

test("an editor's Remove takes a post out of the Report queue", async () => {
  let items = [
    {
      ...POST,
      contentType: 'post',
      contentId: 'post-1',
      photoUrl: null,
      isHidden: true,
      reportCount: 3,
      reasons: ['spam'],
    },
  ];
  const responses = {
    'GET /moderation/items': () => ({ items, nextCursor: null }),
    'DELETE /moderation/items/post/post-1': () => (items = []),
  };
  await renderApp({ path: 'report-queue', user: { isEditor: true }, responses });
  await pressControl('Remove');

  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test("a report from a ship's gallery names the open photo", async () => {
  const responses = {
    'GET /vessels/star': createVesselProfile(),
    'GET /vessels/star/photos': [createPhoto(), createPhoto({ id: 'photo-2' })],
    'POST /reports': null,
  };
  const phone = await renderApp({ path: 'ships/star', responses });
  await pressControl('Photo 2 of 2');
  await pressControl('Report photo');
  await pressControl(/Spam/, 'radio');

  await pressControl('Send report');

  await screen.findByText('Reported. An editor will take a look.');
  expect(phone.requests.find(({ route }) => route === 'POST /reports').body).toEqual({
    contentType: 'photo',
    contentId: 'photo-2',
    reason: 'spam',
  });
});
