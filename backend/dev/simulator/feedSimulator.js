import axios from 'axios';
import { createCoachReports } from './coachReports.js';
import { createCounterReports } from './counterReports.js';

const FEEDS = [
  { recordType: 'coaches', createItems: createCoachReports, intervalMs: 3000 },
  { recordType: 'counters', createItems: createCounterReports, intervalMs: 15_000 },
];

/** Sends coach and queue reports to the dev server's feed, as the authority would. Returns a function that stops it. */
export function startFeedSimulator({ port, authorityApiKey }) {
  const client = axios.create({
    baseURL: `http://127.0.0.1:${port}/authority`,
    headers: { Authorization: `Bearer ${authorityApiKey}` },
    proxy: false,
  });

  function sendReports({ recordType, createItems }) {
    client
      .put(recordType, { items: createItems() })
      .catch((error) => console.warn(`The simulator failed to send ${recordType}: ${error.message}`));
  }

  const timers = FEEDS.map((feed) => setInterval(sendReports, feed.intervalMs, feed));
  return () => timers.forEach(clearInterval);
}
