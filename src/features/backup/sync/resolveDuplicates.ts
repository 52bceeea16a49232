import { getNaturalKey, hasSameDetails } from 'src/features/records/duplicates';
import { mergeDuplicates } from 'src/features/records/recordRepository';
import type { SqlExecutor } from 'src/services/database';
import { groupBy } from 'src/utils/collections';

import {
  deleteCopies,
  isLiveVersion,
  type LiveVersion,
  readDuplicateVersions,
} from './versionRepository';

/**
 * Resolves the duplicates that need no choice: exact copies are deleted, and of two stubs for one
 * payday the later edit stands. Returns true if a record changed.
 */
export async function resolveTrivialDuplicates(transaction: SqlExecutor): Promise<boolean> {
  const versions = await readDuplicateVersions(transaction);
  const liveVersions = versions.filter(isLiveVersion);
  const groups = [...groupBy(liveVersions, ({ content }) => getNaturalKey(content)).values()];

  const copyIds = groups.flatMap(findCopyIds);
  await deleteCopies(transaction, copyIds);

  const stubGroups = groups.filter(
    (group) => group[0]?.recordType === 'payStub' && group.length - findCopyIds(group).length > 1,
  );
  for (const group of stubGroups) {
    const latest = group.reduce((best, next) => (next.updatedAt > best.updatedAt ? next : best));
    const ids = group.map(({ id }) => id);
    await mergeDuplicates(transaction, 'payStub', ids, latest.content);
  }
  return copyIds.length > 0 || stubGroups.length > 0;
}

/** The ids of the versions that equal one with a lower id. */
function findCopyIds(group: LiveVersion[]): string[] {
  return group
    .filter(({ id, content }) =>
      group.some((other) => other.id < id && hasSameDetails(other.content, content)),
    )
    .map(({ id }) => id);
}
