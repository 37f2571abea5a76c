import { sql } from 'drizzle-orm';
import { vehicles } from '../db/schema/index.js';
import { getColumnNames } from './columnSql.js';
import { MAX_ROW_ERROR_COUNT } from './errors.js';

/** Sets `owner_ref` from `owner_id_hash`. */
async function resolveOwners(transaction) {
  await transaction.execute(sql`
    update incoming set owner_ref = user_ref from people
    where owner_ref is null and owner_id_hash is not null and national_id_hash = owner_id_hash`);
  const { rows } = await transaction.execute(sql`
    select source_position, user_ref from incoming left join people on national_id_hash = owner_id_hash
    where owner_id_hash is not null and (user_ref is null or user_ref <> owner_ref)
    order by source_position limit ${MAX_ROW_ERROR_COUNT}`);
  return rows.map((row) => ({
    position: row.source_position,
    field: 'nationalId',
    reason: row.user_ref ? 'belongs to another person than ownerRef' : 'matches no record in people',
  }));
}

/**
 * Replaces a staged plate that `knownRows` lack with the one of theirs that differs only by a missing hyphen. Plates
 * that both have a hyphen, as FA-2233 and FA2-233 do, are different.
 */
async function resolvePlatesAgainst(transaction, knownRows, hasKind) {
  // The left side is the expression of the plate search indexes.
  const isCandidate = sql`replace(known.plate, '-', '') collate "C" = replace(incoming.plate, '-', '')
    and ${hasKind ? sql`(incoming.kind is null or known.kind = incoming.kind)` : sql`true`}`;
  const { rows } = await transaction.execute(sql`
    with candidate as (
      select incoming.source_position, array_agg(distinct known.plate collate "C") as plates
      from incoming join ${knownRows} known on ${isCandidate}
      where (known.plate like '%-%') <> (incoming.plate like '%-%')
        and not exists (select from ${knownRows} known where ${isCandidate} and known.plate = incoming.plate)
      group by incoming.source_position
    ), resolved as (
      update incoming set plate = plates[1] from candidate
      where candidate.source_position = incoming.source_position and cardinality(plates) = 1
    )
    select * from candidate where cardinality(plates) > 1 order by source_position limit ${MAX_ROW_ERROR_COUNT}`);
  return rows.map((row) => ({
    position: row.source_position,
    field: 'plate',
    reason: `can mean ${row.plates.join(' or ')}; expected a hyphen`,
  }));
}

async function resolvePlates(transaction, recordType) {
  const hasKind = getColumnNames(recordType).includes('kind');
  if (!recordType.key.includes('plate')) {
    return resolvePlatesAgainst(transaction, vehicles, hasKind);
  }
  // The input itself can spell a new key in two ways.
  const hyphenatedRows = sql`(select * from incoming where plate like '%-%')`;
  return [
    ...(await resolvePlatesAgainst(transaction, recordType.table, hasKind)),
    ...(await resolvePlatesAgainst(transaction, hyphenatedRows, hasKind)),
  ];
}

/**
 * Rewrites the staged rows to name people and vehicles as they are stored.
 *
 * @returns {Promise<import('./errors.js').RowError[]>}
 */
export async function resolveReferences(transaction, recordType) {
  const columnNames = getColumnNames(recordType);
  return [
    ...(columnNames.includes('ownerRef') ? await resolveOwners(transaction) : []),
    ...(columnNames.includes('plate') ? await resolvePlates(transaction, recordType) : []),
  ];
}
