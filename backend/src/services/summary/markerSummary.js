/** Tells the app what it has now shown, so that its background check does not notify of it. */
export async function summarizeMarkers({ session }, { deviceUpdateService }) {
  const [latestTicket, latestMessage] = await Promise.all([
    deviceUpdateService.findLatestTicket(session.userRef),
    session.mode === 'member' ? deviceUpdateService.findLatestMessage(session.userRef) : undefined,
  ]);
  return { latestTicket, latestMessage };
}
