import { beforeEach, describe, expect, it } from 'vitest';
import { updateTicket } from '../support/bills.js';
import { clock, TODAY } from '../support/clock.js';
import { listMessages } from '../support/members.js';
import { insertPerson } from '../support/people.js';
import { putRecords } from '../support/records.js';
import {
  decideRequest,
  fileRequest,
  getRequest,
  setUpMemberTicket,
  withdrawRequest,
} from '../support/ticketRequests.js';

let client;
let ticket;
let request;

beforeEach(async () => {
  ({ client, ticket } = await setUpMemberTicket());
  request = await fileRequest(client, ticket);
});

const listDecisionMessages = async () => (await listMessages(client)).filter((message) => message.requestId);

describe('a decision', () => {
  it('has its reply and the time of each step', async () => {
    await decideRequest(request, 'in_review');

    await decideRequest(request, 'accepted', { reply: '撤銷', replyEn: 'Withdrawn', decidedAt: '115/07/15 10:20' });

    expect(await getRequest(client, request)).toMatchObject({
      status: 'accepted',
      reply: '撤銷',
      replyEn: 'Withdrawn',
      reviewStartedAt: '2026-07-15T02:00:00.000Z',
      decidedAt: '2026-07-15T02:20:00.000Z',
    });
  });

  it('keeps its time when it is imported again', async () => {
    await decideRequest(request, 'rejected');
    clock.advanceTime({ minutes: 10 });

    await decideRequest(request, 'rejected');

    expect((await getRequest(client, request)).decidedAt).toBe('2026-07-15T02:00:00.000Z');
  });

  it("does not inherit the review's note as its reply", async () => {
    await decideRequest(request, 'in_review', { reply: '已函請舉發單位查復', replyEn: 'Sent to the police' });

    await decideRequest(request, 'rejected', { reply: '舉發無誤' });

    expect(await getRequest(client, request)).toMatchObject({ reply: '舉發無誤', replyEn: null });
  });

  it('is not undone by an earlier in_review that arrives late', async () => {
    await decideRequest(request, 'accepted');

    await decideRequest(request, 'in_review');

    expect((await getRequest(client, request)).status).toBe('accepted');
  });

  it('is refused for a withdrawn request', async () => {
    await withdrawRequest(client, request);

    const response = await putRecords('request-decisions', [{ requestId: request.id, status: 'accepted' }]);

    expect(response.body.message).toContain('the member has withdrawn the request');
  });

  it('is refused for an unknown request', async () => {
    const response = await putRecords('request-decisions', [{ requestId: crypto.randomUUID(), status: 'accepted' }]);

    expect(response.body.message).toMatch(/requestId.*matches no record/);
  });

  it('stays readable after the ticket is withdrawn', async () => {
    await decideRequest(request, 'accepted');

    await updateTicket(ticket, { voidedAt: TODAY });

    expect((await getRequest(client, request)).status).toBe('accepted');
  });

  it("keeps the member's own plate after the ticket is reassigned", async () => {
    await decideRequest(request, 'accepted');

    await updateTicket(ticket, { ownerRef: (await insertPerson()).userRef, plate: 'XYZ-9999' });

    expect(await getRequest(client, request)).toMatchObject({ status: 'accepted', plate: ticket.plate });
  });
});

describe('the message', () => {
  it('is sent once, and links to the request', async () => {
    await decideRequest(request, 'in_review');
    await decideRequest(request, 'accepted');
    await decideRequest(request, 'accepted');

    expect(await listDecisionMessages()).toMatchObject([
      {
        title: '你的申訴已通過',
        titleEn: 'Your objection was accepted',
        screen: 'TicketRequest',
        requestId: request.id,
      },
    ]);
  });

  it('is sent again each time the decision is reversed', async () => {
    for (const status of ['accepted', 'rejected', 'accepted', 'accepted']) {
      await decideRequest(request, status);
    }

    expect(await listDecisionMessages()).toHaveLength(3);
  });

  it('of a rejection names the next legal step', async () => {
    await decideRequest(request, 'rejected');

    const [message] = await listDecisionMessages();

    expect(message.bodyEn).toMatch(/ruling.*within 30 days/);
  });
});
