import { sql } from 'drizzle-orm';

/**
 * `inArray` with a placeholder. The subquery hides the array's length from PostgreSQL, which would otherwise plan a
 * prepared statement again at every execution, and scan whole tables for a long array.
 */
export function inArrayPlaceholder(column, placeholderName, elementType = column.getSQLType()) {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::${arrayType})::${arrayType})`;
}
