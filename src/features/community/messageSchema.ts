import * as z from 'zod/mini';

import type { Audience } from 'src/api/generated';
import { formatInteger } from 'src/utils/text';

const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 2000;
export const MAX_DISPLAY_NAME_LENGTH = 40;

/** An unsent post or reply. A reply ignores `audience` and `title`. */
export interface MessageDraft {
  /** Sent with every attempt, so that the server recognises a retry. */
  id: string;
  audience: Audience;
  title: string;
  body: string;
  displayName: string;
}

/** Counts as the server does: code points, without outer white space. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function createRequiredText(emptyMessage: string, maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.refine((text) => countCharacters(text) > 0, emptyMessage),
    z.refine(
      (text) => countCharacters(text) <= maxLength,
      `Keep it to ${formatInteger(maxLength)} characters.`,
    ),
  );
}

export function createMessageSchema(options: {
  requiresTitle: boolean;
  requiresDisplayName: boolean;
}): z.ZodMiniType<MessageDraft, MessageDraft> {
  return z.object({
    id: z.string(),
    audience: z.custom<Audience>(),
    title: options.requiresTitle
      ? createRequiredText('Give your post a title.', MAX_TITLE_LENGTH)
      : z.string(),
    body: createRequiredText('Write your message.', MAX_BODY_LENGTH),
    displayName: options.requiresDisplayName
      ? createRequiredText('Choose the name that others will see.', MAX_DISPLAY_NAME_LENGTH)
      : z.string(),
  });
}
