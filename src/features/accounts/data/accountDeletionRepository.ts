import {sql, type RawBuilder} from 'kysely';

import type {Database} from '@/database/database';
import {
  countReferences,
  reassignReferences,
  type ReferenceCount,
} from '@/database/entryReferences';

function selectTransferIds(accountId: string): RawBuilder<string> {
  return sql`(select transferId from accountMoves where accountId = ${accountId} and transferId is not null)`;
}

/** Adjustments are not references: they affect no other record, and go with their account. */
export async function countAccountReferences(
  database: Database,
  accountId: string,
): Promise<ReferenceCount[]> {
  const references = await countReferences(database, 'accountId', accountId);
  const {count} = await database
    .selectFrom('accountMoves')
    .select(({fn}) => fn.count<number>('transferId').as('count'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return count > 0 ? [...references, {source: 'transfers', count}] : references;
}

/** Transfers between the two accounts cancel out, so they are deleted. */
async function mergeAccount(
  database: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await reassignReferences(database, 'accountId', sourceId, targetId);
  await database
    .deleteFrom('accountMoves')
    .where('transferId', 'in', selectTransferIds(sourceId))
    .where('transferId', 'in', selectTransferIds(targetId))
    .execute();
  await database
    .updateTable('accountMoves')
    .set({accountId: targetId})
    .where('accountId', '=', sourceId)
    .execute();
  await database
    .updateTable('paymentMethods')
    .set({defaultAccountId: targetId})
    .where('defaultAccountId', '=', sourceId)
    .execute();
  await database
    .updateTable('accounts')
    .set({
      openingBalance: sql`openingBalance + (select openingBalance from accounts where id = ${sourceId})`,
    })
    .where('id', '=', targetId)
    .execute();
}

async function deleteAdjustments(
  database: Database,
  accountId: string,
): Promise<void> {
  await database
    .deleteFrom('accountMoves')
    .where('accountId', '=', accountId)
    .where('entryId', 'is', null)
    .where('transferId', 'is', null)
    .execute();
}

/**
 * Merges the account into `targetId`, which leaves the total balance unchanged. With a null
 * `targetId`, the foreign keys reject an account in use.
 */
export async function deleteAccount(
  database: Database,
  accountId: string,
  targetId: string | null,
): Promise<void> {
  if (targetId === null) await deleteAdjustments(database, accountId);
  else await mergeAccount(database, accountId, targetId);
  await database.deleteFrom('accounts').where('id', '=', accountId).execute();
}
