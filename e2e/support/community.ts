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
