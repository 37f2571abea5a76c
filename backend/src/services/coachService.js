import { between, eq, sql } from 'drizzle-orm';
import { createBatchLoader, isInBatch } from '../db/batchLoader.js';
import { coaches } from '../db/schema/index.js';
import { createNotFoundError } from '../utils/apiError.js';
import { filterByPlate, getPlateSearchKey } from '../utils/plates.js';

const MAX_RESULT_COUNT = 10;
const MAX_PLATE_PART_LENGTH = 4;
const MAX_CODE_POINT = '\u{10FFFF}';

// The expression of coaches_plate_search_index.
const storedSearchKey = sql`(replace(${coaches.plate}, '-', '') collate "C")`;

export function createCoachService({ database }) {
  const selectCoachesInRange = database
    .select()
    .from(coaches)
    .where(between(storedSearchKey, sql.placeholder('minKey'), sql.placeholder('maxKey')))
    .orderBy(storedSearchKey, coaches.plate)
    .limit(MAX_RESULT_COUNT)
    .prepare('select_coaches_in_range');

  // No index serves this, which a table of the country's coaches is small enough for.
  const selectCoachesBySecondPart = database
    .select()
    .from(coaches)
    .where(
      sql`strpos(${coaches.plate}, '-' || ${sql.placeholder('searchKey')}) > 0
      and not starts_with(${storedSearchKey}, ${sql.placeholder('searchKey')})`,
    )
    .orderBy(coaches.plate)
    .limit(sql.placeholder('maxCount'))
    .prepare('select_coaches_by_second_part');

  const selectCoachesByKey = database
    .select()
    .from(coaches)
    .where(eq(storedSearchKey, sql.placeholder('searchKey')))
    .prepare('select_coaches_by_key');

  const selectCoachesByPlate = database
    .select()
    .from(coaches)
    .where(isInBatch(coaches.plate))
    .prepare('select_coaches_by_plate');

  async function findCoach(plate) {
    const matches = filterByPlate(await selectCoachesByKey.execute({ searchKey: getPlateSearchKey(plate) }), plate);
    return matches.length === 1 ? matches[0] : undefined;
  }

  return {
    findCoach,

    /** Takes a plate as it is stored. */
    loadCoach: createBatchLoader(selectCoachesByPlate, 'plate').loadRow,

    async getCoach(plate) {
      const coach = await findCoach(plate);
      if (!coach) {
        throw createNotFoundError('plate', plate);
      }
      return coach;
    },

    /** Lists the plates that start with `text`, and then those whose part after the hyphen does. */
    async searchCoaches(text) {
      const searchKey = getPlateSearchKey(text);
      if (searchKey === '') {
        return { items: [] };
      }
      const items = await selectCoachesInRange.execute({ minKey: searchKey, maxKey: searchKey + MAX_CODE_POINT });
      const maxCount = MAX_RESULT_COUNT - items.length;
      if (maxCount > 0 && searchKey.length <= MAX_PLATE_PART_LENGTH) {
        items.push(...(await selectCoachesBySecondPart.execute({ searchKey, maxCount })));
      }
      return { items };
    },
  };
}
