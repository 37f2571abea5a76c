import { sql } from 'drizzle-orm';
import { areColumnsDistinct, areColumnsEqual, getColumnNames, joinWithCommas, listColumns } from './columnSql.js';

/** @typedef {{ position: number, key: string, fieldNames?: string[] }} Change An update names the fields that differ. */

const MAX_LISTED_CHANGE_COUNT = 20;

async function listChanges(transaction, query) {
  const { rows } = await transaction.execute(sql`
    select *, count(*) over ()::integer as "totalCount" from (${query}) change
    order by position limit ${MAX_LISTED_CHANGE_COUNT}`);
  return { changes: rows, totalCount: rows[0]?.totalCount ?? 0 };
}

/**
 * Counts the staged rows that an import would insert and update, and lists the first of each.
 *
 * @returns {Promise<{ insertedCount: number, updatedCount: number, inserts: Change[], updates: Change[] }>}
 */
export async function previewChanges(transaction, recordType) {
  const { table, key, derivedColumns, updateCondition = sql`true` } = recordType;
  const names = getColumnNames(recordType);
  const identity = sql`source_position as position, concat_ws(' ', ${listColumns(key, 'incoming')}) as key`;
  const changedFieldNames = names.map(
    (name) =>
      sql`case when ${areColumnsDistinct([name], 'stored', 'incoming')} then ${derivedColumns?.[name] ?? name} end`,
  );

  const inserts = await listChanges(transaction, sql`select ${identity} from incoming where is_new`);
  const updates = await listChanges(
    transaction,
    sql`select ${identity}, array_remove(array[${joinWithCommas(changedFieldNames)}], null) as "fieldNames"
      from incoming join ${table} stored on ${areColumnsEqual(key, 'stored', 'incoming')}
      where ${areColumnsDistinct(names, 'stored', 'incoming')} and (${updateCondition})`,
  );
  return {
    insertedCount: inserts.totalCount,
    updatedCount: updates.totalCount,
    inserts: inserts.changes,
    updates: updates.changes,
  };
}
