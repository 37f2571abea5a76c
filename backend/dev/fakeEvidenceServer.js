import { eq } from 'drizzle-orm';
import express from 'express';
import { tickets } from '../src/db/schema/index.js';
import { drawEvidencePhoto } from './evidencePhoto.js';

/** Returns a router that serves the photo contract of docs/tickets.md, with drawings. */
export function createFakeEvidenceServer({ database, config }) {
  return express.Router().get('/tickets/:ticketNo/photos/:index', async (request, response) => {
    if (request.get('Authorization') !== `Bearer ${config.evidence.apiKey}`) {
      response.sendStatus(401);
      return;
    }
    const index = Number(request.params.index);
    const [ticket] = await database.select().from(tickets).where(eq(tickets.ticketNo, request.params.ticketNo));
    if (ticket && index < ticket.photoCount) {
      response.type('jpeg').send(await drawEvidencePhoto(ticket, index));
    } else {
      response.sendStatus(404);
    }
  });
}
