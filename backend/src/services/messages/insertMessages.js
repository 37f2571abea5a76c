import { sql } from 'drizzle-orm';

/** The PostgreSQL channel that receives `{ userRef, messageId }` as JSON. */
export const MESSAGE_CHANNEL = 'message_created';

/**
 * Describes one message for each row of a query. Every property but `type` and `screen` is SQL, and can also read the
 * recipient's row of `people`.
 *
 * @typedef {object} MessageRule
 * @property {string} type The key of the message's `title` and `body` in locales/<locale>/messages.json.
 * @property {import('drizzle-orm').SQLWrapper} source The FROM clause.
 * @property {import('drizzle-orm').SQLWrapper} [condition]
 * @property {import('drizzle-orm').SQLWrapper} ownerRef
 * @property {import('drizzle-orm').SQLWrapper[]} key With `type` and `ownerRef`, it determines the message's ID.
 * @property {boolean} [isNationalOnly] Leaves out foreign nationals and companies.
 * @property {Record<string, import('drizzle-orm').SQLWrapper>} [params] The values that the texts interpolate.
 * @property {import('drizzle-orm').SQLWrapper} [eventStart]
 * @property {string} [screen]
 * @property {import('drizzle-orm').SQLWrapper} [appointmentId]
 */

/** The calendar event for a date without a time starts at 09:00 in Taipei. `date` and the result are SQL. */
export const getEventStart = (date) => sql`((${date} + time '09:00') at time zone 'Asia/Taipei')`;

function buildParamsExpression(params) {
  const pairs = Object.entries(params).map(([name, value]) => sql`${name}::text, ${value}`);
  return sql`jsonb_build_object(${sql.join(pairs, sql`, `)})`;
}

/**
 * Returns a query that notifies the socket servers of the rows (`id`, `owner_ref`) of `newMessages`. It sends one
 * notification for each recipient who is signed in, so their number does not grow with the size of an import.
 */
export function buildNotificationQuery(newMessages, now) {
  return sql`
    select count(pg_notify(${MESSAGE_CHANNEL}, json_build_object('userRef', owner_ref, 'messageId', id)::text))
    from (
      select owner_ref, max(id) as id from ${newMessages}
      where owner_ref in (select user_ref from sessions where mode = 'member' and expires_at > ${now})
      group by owner_ref
    ) latest_message`;
}

/**
 * Inserts the messages of `rule` that do not exist yet, for members only, in one statement.
 *
 * @param {MessageRule} rule
 */
export async function insertMessages(executor, rule, now) {
  const { type, source, condition = sql`true`, ownerRef, key, params = {} } = rule;
  const { isNationalOnly = false, eventStart = null, screen = null, appointmentId = null } = rule;
  const id = sql`${`${type}-`}::text || md5(json_build_array(${sql.join([ownerRef, ...key], sql`, `)})::text)`;
  // Owner order makes the inserts faster. No index has this collation, so the sort also completes `condition` before
  // the first insert: if that reads messages, a plan for an empty table would otherwise rescan every inserted row.
  await executor.execute(sql`
    with inserted as (
      insert into messages (id, owner_ref, type, params, event_start, screen, appointment_id)
      select ${id}, ${ownerRef}, ${type}, ${buildParamsExpression(params)}, ${eventStart}, ${screen}, ${appointmentId}
      from ${source} join people on people.user_ref = ${ownerRef}
      where (${condition}) and people.username is not null and people.password_hash is not null
        and not (${isNationalOnly} and people.is_foreign_or_entity)
      order by ${ownerRef} collate "C"
      on conflict (id) do nothing
      returning id, owner_ref
    )
    ${buildNotificationQuery(sql`inserted`, now)}`);
}
