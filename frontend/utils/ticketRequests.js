/** @typedef {import('../services/api-types').components['schemas']} Schemas */

/** @param {{ status: Schemas['TicketRequestStatus'] } | undefined} request */
export const isOpenRequest = (request) => request?.status === 'submitted' || request?.status === 'in_review';
