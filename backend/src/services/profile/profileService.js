import { eq, sql } from 'drizzle-orm';
import { addresses, people, preferences } from '../../db/schema/index.js';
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

  return {
    getStoredProfile,
    getProfile,

    async replaceAddresses(userRef, { residenceAddress, workAddress }) {
      const values = {
        residenceAddress: parseAddress(residenceAddress, 'residenceAddress'),
        workAddress: workAddress ? parseAddress(workAddress, 'workAddress') : null,
      };
      await database
        .insert(addresses)
        .values({ userRef, ...values })
        .onConflictDoUpdate({
          target: addresses.userRef,
          set: { ...values, updatedAt: sql`now()` },
          // Saving the same addresses again must not put them in the authority's next export.
          setWhere: sql`(${addresses.residenceAddress}, ${addresses.workAddress})
            is distinct from (excluded.residence_address, excluded.work_address)`,
        });
      return getProfile(userRef);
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
