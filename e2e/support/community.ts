import type { Locator, Page } from '@playwright/test';

import type { ContentType, PostInput } from 'src/api/generated';

import type { TestServer } from '../../dev/testing/testServer';

/** Posts as the session `token`, or as a new worker named Avery. Resolves to the post's id. */
export async function createPost(
  server: TestServer,
  fields: Partial<PostInput>,
  token?: string,
): Promise<string> {
  const id = crypto.randomUUID();
  await server.sendRequest('POST', '/posts', {
    token: token ?? (await server.createSession()).token,
    body: { id, audience: 'All', body: 'Details inside.', displayName: 'Avery', ...fields },
  });
  return id;
}

/** Reports the content as `reporterCount` new workers. */
export async function reportContent(
  server: TestServer,
  contentType: ContentType,
  contentId: string,
  reporterCount: number,
): Promise<void> {
  for (let index = 0; index < reporterCount; index++) {
    await server.sendRequest('POST', '/reports', {
      token: (await server.createSession()).token,
      body: { contentType, contentId, reason: 'spam' },
    });
  }
}

export function getPostRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(title) });
}

/** Fills in and sends a new post from the Community tab. */
export async function writePost(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Write a post' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Message' }).fill('Details inside.');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}
