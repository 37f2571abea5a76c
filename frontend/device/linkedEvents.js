import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

/**
 * @typedef {object} CalendarEvent
 * @property {string} link The record's deep link. It is written into the event's notes and identifies the event, so
 *   the calendar itself says what was added, also after a restart, a sign-out or a reinstall.
 * @property {string} [key] A message's `event.key`, which is appended to the link.
 * @property {string} title
 * @property {string} startAt An ISO timestamp.
 * @property {boolean} [isAllDay]
 * @property {string} [location]
 * @property {string} notes
 *
 * @typedef {object} LinkedEvent An event in the phone's calendar whose notes have a link.
 * @property {string} id
 * @property {string} link
 * @property {string} [key] The first release wrote none.
 * @property {string} [location]
 * @property {string} userNotes The text after the link.
 */

const LINK_PATTERN = /(luban:\/\/(?:appointments|messages)\/[\w.!~*'()%-]+)(?:\?event=(\w+))?/g;
// An event can be postponed after its date. iOS searches four years at most.
const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;
// Covers an all-day event in any time zone.
const MARGIN_DAY_COUNT = 2;

export const hasCalendarAccess = async (calendar) => (await calendar.getPermission()) === 'granted';

function parseLinkedEvent({ id, notes, location }) {
  const match = [...(notes ?? '').matchAll(LINK_PATTERN)].at(-1);
  return (
    match && { id, link: match[1], key: match[2], location, userNotes: notes.slice(match.index + match[0].length) }
  );
}

/** @returns {Promise<LinkedEvent[]>} */
export async function listLinkedEvents(
  calendar,
  startDate = addDays(Date.now(), -PAST_DAY_COUNT),
  endDate = addDays(Date.now(), FUTURE_DAY_COUNT),
) {
  const linkedEvents = (await calendar.listEvents(startDate, endDate)).map(parseLinkedEvent).filter(Boolean);
  // The occurrences of an event that the user made recurring share its ID.
  return [...new Map(linkedEvents.map((linkedEvent) => [linkedEvent.id, linkedEvent])).values()];
}

/** Also searches around `startAt`, which can be beyond the default range. */
async function listCandidates(calendar, { startAt }) {
  const eventLists = await Promise.all([
    listLinkedEvents(calendar),
    listLinkedEvents(calendar, addDays(startAt, -MARGIN_DAY_COUNT), addDays(startAt, MARGIN_DAY_COUNT)),
  ]);
  return eventLists.flat();
}

const isUpToDate = (linkedEvent, { link, key }) => (key ? linkedEvent.key === key : linkedEvent.link === link);

function buildDetails({ link, key, title, startAt, isAllDay = false, location, notes }, linkedEvent) {
  const keyedLink = key ? `${link}?event=${key}` : link;
  return {
    title,
    startDate: new Date(startAt),
    endDate: addHours(startAt, isAllDay ? 24 : 1),
    isAllDay,
    location: location ?? linkedEvent?.location ?? '',
    notes: `${notes}\n\n${keyedLink}${linkedEvent?.userNotes ?? ''}`,
  };
}

export async function hasEvent(calendar, event) {
  return (await listCandidates(calendar, event)).some((linkedEvent) => isUpToDate(linkedEvent, event));
}

/** Creates `event`, or updates an earlier version of it, unless the calendar already has it. */
export async function saveEvent(calendar, event) {
  const candidates = await listCandidates(calendar, event);
  if (candidates.some((linkedEvent) => isUpToDate(linkedEvent, event))) {
    return;
  }
  const outdatedEvent = candidates.find(({ link }) => link === event.link);
  const details = buildDetails(event, outdatedEvent);
  await (outdatedEvent ? calendar.updateEvent(outdatedEvent.id, details) : calendar.createEvent(details));
}

/**
 * Updates, merges or deletes the outdated events. One that is up to date keeps the user's edits, and none is created.
 *
 * @param {Map<string, CalendarEvent | null>} eventsByLink Null for a record that no longer has an event.
 */
export async function updateLinkedEvents(calendar, eventsByLink) {
  function isOutdated(linkedEvent) {
    const event = eventsByLink.get(linkedEvent.link);
    return event ? !isUpToDate(linkedEvent, event) : event === null;
  }

  const linkedEvents = await listLinkedEvents(calendar);
  const keptEvents = linkedEvents.filter((linkedEvent) => !isOutdated(linkedEvent));
  for (const linkedEvent of linkedEvents.filter(isOutdated)) {
    const event = eventsByLink.get(linkedEvent.link);
    if (event === null || keptEvents.some((keptEvent) => isUpToDate(keptEvent, event))) {
      await calendar.deleteEvent(linkedEvent.id);
    } else {
      await calendar.updateEvent(linkedEvent.id, buildDetails(event, linkedEvent));
      keptEvents.push(event);
    }
  }
}
