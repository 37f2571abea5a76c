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
