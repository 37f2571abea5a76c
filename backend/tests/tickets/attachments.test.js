import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { attachments } from '../../src/db/schema/index.js';
import { createMemberClient } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { listExportedItems } from '../support/exports.js';
import { createImage } from '../support/images.js';
import { api, config, database, services } from '../support/testApp.js';
import {
  decideRequest,
  fileRequest,
  postAttachment,
  postRequest,
  setUpMemberTicket,
  uploadAttachment,
  withdrawRequest,
} from '../support/ticketRequests.js';

let client;
let ticket;

beforeEach(async () => {
  ({ client, ticket } = await setUpMemberTicket());
});

const getAsAuthority = (id) => api.get(`/authority/attachments/${id}`).auth(config.authorityApiKey, { type: 'bearer' });

async function uploadAndReadMetadata(image) {
  const id = await uploadAttachment(client, await image.toBuffer());
  return sharp((await client.get(`/attachments/${id}`).expect(200)).body).metadata();
}

describe('an upload', () => {
  it('loses its metadata', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitude: '25/1 2/1 0/1' } });

    expect((await uploadAndReadMetadata(image.jpeg())).exif).toBeUndefined();
  });

  it('is rotated as its metadata said', async () => {
    const image = createImage(64, 48).withMetadata({ orientation: 6 });

    expect(await uploadAndReadMetadata(image.jpeg())).toMatchObject({ width: 48, height: 64 });
  });

  it('is stored as a JPEG of at most 2,048 pixels', async () => {
    const metadata = await uploadAndReadMetadata(createImage(4096, 200).png());

    expect(metadata).toMatchObject({ format: 'jpeg', width: 2048, height: 100 });
  });

  it.each([
    ['text', () => Buffer.from('not a photo')],
    ['an empty file', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000)],
    ['an image 10,001 pixels wide', () => createImage(10_001, 1).png().toBuffer()],
    ['an image of 64 megapixels', () => createImage(8000, 8000).jpeg().toBuffer()],
  ])('of %s is refused', async (_case, createContent) => {
    const response = await postAttachment(client, await createContent());

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_image' } });
  });

  it('over 5 MB is refused', async () => {
    expect((await postAttachment(client, Buffer.alloc(5 * 1024 * 1024 + 1))).status).toBe(413);
  });

  it('without a file is refused', async () => {
    expect((await client.post('/attachments').field('file', 'text')).status).toBe(400);
  });

  it("is refused after the person's fiftieth of the day", async () => {
    const content = await createImage().jpeg().toBuffer();
    for (let count = 0; count < 50; count += 1) {
      await uploadAttachment(client, content);
    }

    expect((await postAttachment(client, content)).status).toBe(429);
  });
});

describe('a request', () => {
  it('gives the authority its attachments in order', async () => {
    const attachmentIds = [await uploadAttachment(client), await uploadAttachment(client)].reverse();

    await fileRequest(client, ticket, { attachmentIds });

    expect(await listExportedItems('ticket-requests')).toMatchObject([{ attachmentIds }]);
    expect(await getAsAuthority(attachmentIds[0])).toMatchObject({ status: 200, type: 'image/jpeg' });
  });

  it('is needed before the authority can read an attachment', async () => {
    expect((await getAsAuthority(await uploadAttachment(client))).status).toBe(404);
  });

  it("with another person's attachment is not filed", async () => {
    const attachmentIds = [await uploadAttachment(await createMemberClient())];

    await postRequest(client, ticket, { attachmentIds }).expect(404);

    expect(await listExportedItems('ticket-requests')).toEqual([]);
  });

  it("cannot take another request's attachment", async () => {
    const attachmentIds = [await uploadAttachment(client)];
    await withdrawRequest(client, await fileRequest(client, ticket, { attachmentIds }));

    expect((await postRequest(client, ticket, { attachmentIds })).body.code).toBe('attachment_not_found');
  });
});

describe('the cleanup', () => {
  const fileWith = (id) => fileRequest(client, ticket, { attachmentIds: [id] });
  const SET_UPS = {
    'no request': () => {},
    'an open request': fileWith,
    'a decided request': async (id) => decideRequest(await fileWith(id), 'rejected'),
    'a withdrawn request': async (id) => withdrawRequest(client, await fileWith(id)),
  };

  it.each([
    ['no request', 6, 1],
    ['no request', 8, 0],
    ['an open request', 400, 1],
    ['a decided request', 179, 1],
    ['a decided request', 181, 0],
    ['a withdrawn request', 181, 0],
  ])('of an attachment with %s after %i days leaves %i', async (setUpName, days, expectedCount) => {
    await SET_UPS[setUpName](await uploadAttachment(client));
    clock.advanceTime({ days });

    await services.attachmentService.deleteExpiredAttachments();

    expect(await database.$count(attachments)).toBe(expectedCount);
  });
});
