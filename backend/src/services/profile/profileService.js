import { and, eq, or, sql } from 'drizzle-orm';
import { addresses, people, preferences } from '../../db/schema/index.js';
import { createInvalidRequestError } from '../../utils/apiError.js';
import { parseAddress } from './parseAddress.js';

const DEFAULT_LOCALE = 'zh';

const PROFILE_COLUMNS = {
  name: people.name,
  birthDate: people.birthDate,
  locale: preferences.locale,
  pushOptIn: sql`coalesce(${preferences.pushOptIn}, ${preferences.pushOptIn.default})`,
  reminderOptIn: sql`coalesce(${preferences.reminderOptIn}, ${preferences.reminderOptIn.default})`,
  residenceAddress: addresses.residenceAddress,
  workAddress: addresses.workAddress,
};

export function createProfileService({ database }) {
  const selectProfile = database
    .select(PROFILE_COLUMNS)
    .from(people)
    .leftJoin(preferences, eq(preferences.userRef, people.userRef))
    .leftJoin(addresses, eq(addresses.userRef, people.userRef))
    .where(eq(people.userRef, sql.placeholder('userRef')))
    .prepare('select_profile');

  /** `locale` and each address are null until the member sets them. */
  async function getStoredProfile(userRef) {
    const [profile] = await selectProfile.execute({ userRef });
    return profile;
  }

  async function getProfile(userRef) {
    const { locale, residenceAddress, workAddress, ...member } = await getStoredProfile(userRef);
    return {
      ...member,
      locale: locale ?? DEFAULT_LOCALE,
      residenceAddress: residenceAddress ?? undefined,
      workAddress: workAddress ?? undefined,
    };
  }

  /** An address that `changes` lacks is kept, and a null `workAddress` is removed. */
  async function updateAddresses(userRef, changes) {
    const entries = Object.entries(changes).map(([name, address]) => [name, address && parseAddress(address, name)]);
    const values = { ...Object.fromEntries(entries), updatedAt: sql`now()` };
    // Saving the same addresses again must not put them in the authority's next export.
    const isChanged = or(
      ...entries.map(
        ([name, address]) => sql`${addresses[name]} is distinct from ${sql.param(address, addresses[name])}`,
      ),
    );
    if (values.residenceAddress) {
      await database
        .insert(addresses)
        .values({ userRef, ...values })
        .onConflictDoUpdate({ target: addresses.userRef, set: values, setWhere: isChanged });
    } else {
      await database
        .update(addresses)
        .set(values)
        .where(and(eq(addresses.userRef, userRef), isChanged));
    }

    const profile = await getProfile(userRef);
    if (!profile.residenceAddress) {
      throw createInvalidRequestError('residenceAddress is required, because none is stored');
    }
    return profile;
  }

  return {
    getStoredProfile,
    getProfile,
    updateAddresses,

    replaceAddresses(userRef, { residenceAddress, workAddress = null }) {
      return updateAddresses(userRef, { residenceAddress, workAddress });
    },

    async updatePreferences(userRef, changes) {
      await database
        .insert(preferences)
        .values({ ...changes, userRef })
        .onConflictDoUpdate({ target: preferences.userRef, set: changes });
      return getProfile(userRef);
    },
  };
}
