import { sql } from 'drizzle-orm';

/** Builds a JSON object that has the keys of `fields`. */
export function buildJsonObject(fields) {
  const pairs = Object.entries(fields).map(([key, value]) => sql`${sql`${key}`.inlineParams()}, ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Aggregates the rows into a JSON array of objects that have the keys of `fields`. */
export function aggregateAsJson(fields, ...sortColumns) {
  return sql`coalesce(json_agg(${buildJsonObject(fields)} order by ${sql.join(sortColumns, sql`, `)}), '[]')`;
}

/** Aggregates the rows into the text of a list response, `{ items }`. Mapping them in Node takes several times the CPU. */
export function aggregateAsListJson(fields, ...sortColumns) {
  return sql`json_build_object('items', ${aggregateAsJson(fields, ...sortColumns)})::text`;
}

/** Formats a timestamp as `Date.prototype.toISOString` does. */
export function formatIsoTimestamp(column) {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
