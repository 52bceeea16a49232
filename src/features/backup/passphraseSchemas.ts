import * as z from 'zod/mini';

import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH } from './crypto/keys';

export function isConfirmationWord(typedText: string, word: string): boolean {
  return typedText.trim().toUpperCase() === word;
}

type NewPassphraseFields = Record<'passphrase' | 'repeatedPassphrase' | 'confirmation', string>;

export function createNewPassphraseSchema(
  confirmationWord?: string,
): z.ZodMiniType<NewPassphraseFields, NewPassphraseFields> {
  return z
    .object({
      passphrase: z
        .string()
        .check(
          z.refine(isPassphraseLongEnough, `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`),
        ),
      repeatedPassphrase: z.string(),
      confirmation: z
        .string()
        .check(
          z.refine(
            (text) => !confirmationWord || isConfirmationWord(text, confirmationWord),
            `Type ${confirmationWord} to go on.`,
          ),
        ),
    })
    .check(
      z.refine(({ passphrase, repeatedPassphrase }) => passphrase === repeatedPassphrase, {
        path: ['repeatedPassphrase'],
        error: 'The two passphrases don’t match.',
      }),
    );
}
