import { sql } from 'drizzle-orm';

export function createHealthService({ database }) {
  return {
    async checkDatabase() {
      await database.execute(sql`select 1`);
    },
  };
}
