import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

// Column names are the schema's camelCase property names throughout.

/** Returns the names of the columns that an import of `recordType` writes. */
export function getColumnNames({ table, fields, derivedColumns }) {
  return Object.keys({ ...fields, ...derivedColumns }).filter((name) => name in table);
}

export function quoteColumn(name, tableAlias) {
  const column = sql.identifier(toSnakeCase(name));
  return tableAlias ? sql`${sql.identifier(tableAlias)}.${column}` : column;
}

export function joinWithCommas(fragments) {
  return sql.join(fragments, sql`, `);
}

export function listColumns(names, tableAlias) {
  return joinWithCommas(names.map((name) => quoteColumn(name, tableAlias)));
}

export function areColumnsEqual(names, leftAlias, rightAlias) {
  return sql`(${listColumns(names, leftAlias)}) = (${listColumns(names, rightAlias)})`;
}

export function areColumnsDistinct(names, leftAlias, rightAlias) {
  return sql`(${listColumns(names, leftAlias)}) is distinct from (${listColumns(names, rightAlias)})`;
}
