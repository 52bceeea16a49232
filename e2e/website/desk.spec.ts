import { createPost, reportContent } from '../support/community';
import { expect, test } from '../support/website';

const RESOURCES = [
  {
    path: 'alerts',
    noun: 'alert',
    values: { Type: 'Closure', Terminal: 'Blair', Title: 'Zebra gate' },
    submitLabel: 'Publish',
    changes: { Type: 'Hoot' },
    expectedRow: 'Zebra gate Hoot',
  },
  {
    path: 'announcements',
    noun: 'announcement',
    values: { Title: 'Zebra meeting' },
    submitLabel: 'Publish',
    changes: { Title: 'Zebra vote' },
    expectedRow: 'Zebra vote',
  },
  {
    path: 'documents',
    noun: 'document',
    values: { Title: 'Zebra rules', Type: 'Working rules', Text: '# One\nFirst rule.' },
    changes: { Type: 'Safety code' },
    expectedRow: 'Zebra rules Safety code',
  },
  {
    path: 'contacts',
    noun: 'contact',
    values: { Role: 'Zebra steward', Committee: 'Safety', Phone: '253-555-0100' },
    changes: { Name: 'Alex Example' },
    expectedRow: 'Zebra steward Alex Example Safety',
  },
  {
    path: 'pick-times',
    noun: 'pick times',
    values: { Dispatch: 'Night', 'A list': '16:01' },
    searchText: '4:01 PM',
    changes: { 'C list': '17:05' },
    expectedRow: '4:01 PM — 5:05 PM',
  },
  {
    path: 'ship-calls',
    noun: 'call',
    // The browser is in Tokyo; the times typed and shown are the port's.
    values: { Ship: 'Zebra Star', Terminal: 'Husky', Arrives: '2031-03-04T05:00' },
    changes: { Sails: '2031-03-05T17:30' },
    expectedRow: 'Zebra Star Husky Tue, Mar 4, 5:00 AM Wed, Mar 5, 5:30 PM',
  },
  {
    path: 'ship-profiles',
    noun: 'ship',
    values: { Name: 'Zebra Moon', 'Year built': '2019' },
    searchText: 'Zebra Moon',
    changes: { 'Lashing notes': 'Short rods only.' },
    expectedRow: 'Zebra Moon Cargo — Short rods only.',
  },
  {
    path: 'map-features',
    noun: 'map feature',
    values: { Name: 'Zebra Cove', Layer: 'Anchorage', Latitude: '47.5', Longitude: '-122.5' },
    changes: { Latitude: '47.25' },
    expectedRow: 'Zebra Cove Anchorage 47.25, -122.5',
  },
  {
    path: 'holidays',
    noun: 'holiday',
    values: { Name: 'Zebra Day', Date: '2035-08-01' },
    changes: { 'Paid hours': '4:30' },
    expectedRow: 'Zebra Day Aug 1, 2035 Wednesday 4.5 h',
  },
  {
    path: 'pay-periods',
    noun: 'pay period',
    values: { 'First day': '2021-08-07', 'Last day': '2021-08-13', Payday: '2021-08-20' },
    searchText: '2021',
    changes: { Payday: '2021-08-19' },
    expectedRow: 'Aug 19, 2021 Thursday',
  },
];

async function submitForm(website, values, submitLabel = 'Save') {
  await website.fillForm(values);
  await website.clickButton(submitLabel);
  await website.page.getByRole('dialog').waitFor({ state: 'detached' });
}

for (const { path, noun, values, submitLabel, searchText, changes, expectedRow } of RESOURCES) {
  test(`the ${path} table follows an addition, an edit and a deletion`, async ({ website }) => {
    const { page } = website;
    const row = page.getByRole('row', { name: expectedRow });
    await website.openAsEditor(`/desk/${path}`);

    await website.clickButton(`Add ${noun}`);
    await submitForm(website, values, submitLabel);
    await website.fillForm({ Search: searchText ?? 'zebra' });
    await website.clickButton(/^Edit /);
    await submitForm(website, changes);
    await expect(row).toBeVisible();

    await row.getByRole('button', { name: /^Delete / }).click();
    await website.clickButton('Delete');
    await page.getByText(`Deleted the ${noun}.`).waitFor();
    await expect(row).toHaveCount(0);
  });
}

test('an alias added to a terminal is saved', async ({ website }) => {
  await website.openAsEditor('/desk/terminals');

  await website.clickButton('Edit Blair');
  await submitForm(website, { 'Also written': 'BLR, , Blair Dock' });

  await expect(website.page.getByRole('row', { name: 'BLR, Blair Dock' })).toBeVisible();
});

test('the server’s refusal appears beside its field', async ({ website }) => {
  await website.openAsEditor('/desk/terminals');
  await website.clickButton('Edit Husky');

  await website.fillForm({ Latitude: '147' });
  await website.clickButton('Save');

  await expect(website.page.getByLabel('Latitude')).toHaveAccessibleDescription(/90/);
});

test('a half-typed optional time is not saved as empty', async ({ website }) => {
  await website.openAsEditor('/desk/announcements');
  await website.clickButton('Add announcement');
  await website.fillForm({ Title: 'Half-typed' });

  await website.page.getByLabel('Until').pressSequentially('0304');
  await website.clickButton('Publish');

  await expect(website.page.getByLabel('Until')).toHaveAccessibleDescription(
    'Finish this, or clear it.',
  );
});

test('a failed save keeps what was typed', async ({ website }) => {
  await website.openAsEditor('/desk/announcements');
  await website.clickButton('Add announcement');
  await website.fillForm({ Title: 'Kept title' });
  await website.page.route('**/notices?*', (route) => route.abort());

  await website.clickButton('Publish');

  await expect(website.page.getByRole('alert')).toContainText('cannot be reached');
  await expect(website.page.getByLabel('Title')).toHaveValue('Kept title');
});

test('a form stays open while it is being saved', async ({ website }) => {
  await website.openAsEditor('/desk/announcements');
  await website.clickButton('Add announcement');
  await website.fillForm({ Title: 'Slow save' });
  await website.page.route('**/notices?*', () => undefined);
  await website.clickButton('Publish');

  await website.clickButton('Close');

  await expect(website.page.getByRole('dialog')).toHaveAccessibleName('Add announcement');
});

test('Escape asks before discarding an edited form', async ({ website }) => {
  await website.openAsEditor('/desk/documents');
  await website.clickButton('Add document');
  await website.fillForm({ Text: 'A long rule' });

  await website.page.keyboard.press('Escape');
  await website.page.getByText('Discard your changes?').waitFor();
  await website.page.keyboard.press('Escape');

  await expect(website.page.getByRole('dialog')).toHaveCount(1);
  await expect(website.page.getByLabel('Text', { exact: true })).toHaveValue('A long rule');
});

test('one yearly raise reaches a code’s rates', async ({ website }) => {
  await website.openAsEditor('/desk/job-codes');

  await website.clickButton('Yearly raise');
  await submitForm(website, { Starts: '2060-07-03', Raise: '2.00' }, 'Raise all codes');
  await website.page.getByRole('link', { name: 'Rates of STRAD' }).click();

  await expect(website.page.getByRole('row', { name: 'Jul 3, 2060 $62.85 $5.80' })).toBeVisible();
});

test('renaming a job code keeps a rate added while the form was open', async ({
  website,
  server,
}) => {
  const { token } = await website.openAsEditor('/desk/job-codes');
  const fetchJobCode = async () =>
    (await server.sendRequest('GET', '/reference-data', { token })).jobCodes.find(
      ({ code }) => code === 'LINES',
    );
  await website.clickButton('Edit LINES');
  const { code, rates, ...details } = await fetchJobCode();
  const newRate = { ...rates[0], effectiveFrom: '2021-01-02', baseRateCents: 4000 };
  const body = { ...details, title: 'Linesman', rates: [newRate, ...rates] };
  await server.sendRequest('PUT', `/job-codes/${code}`, { token, body });
  await website.page.getByText('Linesman').waitFor();

  await submitForm(website, { Title: 'Line handler' });

  expect((await fetchJobCode()).rates).toContainEqual(newRate);
});

test('a job code can be retired but not deleted', async ({ website }) => {
  const row = website.page.getByRole('row', { name: /^SWEEP/ });
  await website.openAsEditor('/desk/job-codes');

  await website.clickButton('Edit SWEEP');
  await website.page.getByRole('checkbox', { name: 'Retired' }).check();
  await submitForm(website, {});

  await expect(row).toContainText('Retired');
  await expect(row.getByRole('button', { name: /Delete/ })).toHaveCount(0);
});

test('keeping a hidden post shows it to workers again', async ({ website, server }) => {
  const postId = await createPost(server, { title: 'Wrongly reported' });
  await reportContent(server, 'post', postId, 3);
  const { token } = await website.openAsEditor('/desk/moderation');
  const card = website.page.getByRole('article', { name: 'Wrongly reported' });

  await card.getByRole('button', { name: 'Keep' }).click();

  await expect(card).toHaveCount(0);
  const { post } = await server.sendRequest('GET', `/posts/${postId}`, { token });
  expect(post.title).toBe('Wrongly reported');
});

test('a reply can be deleted without a report', async ({ website, server }) => {
  const postId = await createPost(server, { title: 'Thread with a bad reply' });
  const { token } = await server.createSession();
  const body = { id: crypto.randomUUID(), body: 'Bad reply', displayName: 'Blake' };
  await server.sendRequest('POST', `/posts/${postId}/replies`, { token, body });
  await website.openAsEditor('/desk/moderation');
  await website.chooseOption('Replies');

  const card = website.page.getByRole('article', { name: 'Thread with a bad reply' });
  await card.getByRole('button', { name: 'Delete' }).click();
  await website.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(card).toHaveCount(0);
  expect((await server.sendRequest('GET', `/posts/${postId}`, { token })).replies).toEqual([]);
});

test('a photo can be hidden', async ({ website, server }) => {
  const { token } = await website.openAsEditor('/desk/moderation');
  const body = { name: 'Example Photogenic', type: 'cargo' };
  const { id } = await server.sendRequest('POST', '/vessels', { token, body });
  await website.page.request.post(`${server.url}/vessels/${id}/photos`, {
    headers: { Authorization: `Bearer ${token}` },
    data: await website.page.screenshot(),
  });
  await website.chooseOption('Photos');
  const card = website.page.getByRole('article', { name: 'Example Photogenic' });

  await card.getByRole('button', { name: 'Hide' }).click();

  await expect(card).toContainText('Hidden');
  expect(await server.sendRequest('GET', `/vessels/${id}/photos`)).toEqual([]);
});

test('a new editor is listed, and the audit log says who added them', async ({ website }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const { profile } = await website.openAsEditor('/desk/editors');

  await website.clickButton('Add editor');
  await submitForm(website, { 'E-mail': email }, 'Make editor');
  await website.fillForm({ Search: email });
  await website.page.getByRole('row', { name: email }).waitFor();
  await website.page.getByRole('link', { name: 'Audit log' }).click();

  await expect(website.page.getByRole('row', { name: profile.email })).toContainText(
    'Grant editor',
  );
});
