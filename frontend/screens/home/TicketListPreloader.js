import { useUnpaidBills } from '../../hooks/useBills';

// A shorter list loads fast enough when it is opened.
const MIN_PRELOADED_TICKET_COUNT = 100;

/** Loads a long ticket list while the user reads Home, so that opening it does not wait for the server. */
export function TicketListPreloader({ ticketCount }) {
  return ticketCount >= MIN_PRELOADED_TICKET_COUNT && <TicketListSubscription />;
}

function TicketListSubscription() {
  useUnpaidBills('ticket');
  return null;
}
