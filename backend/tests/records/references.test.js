import { describe, expect, it } from 'vitest';
import { coaches, licences, tickets, vehicles } from '../../src/db/schema/index.js';
import { buildTicket, insertTicket } from '../support/bills.js';
import { reportCoach } from '../support/coaches.js';
import { insertLicence } from '../support/licences.js';
import { COMPANY_ID, insertPerson } from '../support/people.js';
import { putRecords, storeRecords } from '../support/records.js';
import { database } from '../support/testApp.js';
import { insertVehicle } from '../support/vehicles.js';

describe('a nationalId in place of ownerRef', () => {
  it('updates the record whose key has that owner', async () => {
    const { userRef, nationalId } = await insertPerson();
    await insertLicence({ ownerRef: userRef });

    await insertLicence({ nationalId: nationalId.toLowerCase(), kind: '汽車', status: '吊扣' });

    expect(await database.select().from(licences)).toMatchObject([{ ownerRef: userRef, status: 'suspended' }]);
  });

  it.each(['A123456789', COMPANY_ID])('is not printed if no person has it: %s', async (nationalId) => {
    const response = await putRecords('tickets', [buildTicket({ nationalId })]);

    expect(response.body.message).toBe('index 0, field nationalId: matches no record in people');
  });

  it('must agree with an ownerRef that is also given', async () => {
    const [{ userRef }, { nationalId }] = [await insertPerson(), await insertPerson()];

    const response = await putRecords('tickets', [buildTicket({ ownerRef: userRef, nationalId })]);

    expect(response.body.message).toBe('index 0, field nationalId: belongs to another person than ownerRef');
  });

  it('is required without ownerRef', async () => {
    const response = await putRecords('tickets', [buildTicket({ nationalId: '' })]);

    expect(response.body.message).toBe('index 0, field ownerRef: a value is required here or in nationalId');
  });

  it('is not printed from the wrong column', async () => {
    const response = await putRecords('tickets', [buildTicket({ ownerRef: 'A123456789' })]);

    expect(response.body.message).toBe(
      'index 0, field ownerRef: matches no record in people; received a value like an ID number',
    );
  });
});

describe('an imported plate', () => {
  const listPlates = async (table) => (await database.select().from(table)).map(({ plate }) => plate).sort();

  async function insertCars(...plates) {
    const { userRef: ownerRef } = await insertPerson();
    await storeRecords(
      'vehicles',
      plates.map((plate) => ({ kind: 'car', plate, ownerRef })),
    );
    return ownerRef;
  }

  it.each([
    ['CAR-0002', 'CAR0002'],
    ['CAR0002', 'CAR-0002'],
  ])('sells the stored vehicle %s when it is sent as %s', async (storedPlate, plate) => {
    await insertCars(storedPlate);

    const buyerRef = await insertCars(plate);

    expect(await database.select().from(vehicles)).toMatchObject([{ plate: storedPlate, ownerRef: buyerRef }]);
  });

  it('is another plate if its hyphen is elsewhere', async () => {
    await insertCars('FA-2233');

    await insertCars('FA2-233');

    expect(await listPlates(vehicles)).toEqual(['FA-2233', 'FA2-233']);
  });

  it('is rejected if it can mean two stored plates', async () => {
    const ownerRef = await insertCars('FA-2233', 'FA2-233');

    const response = await putRecords('vehicles', [{ kind: 'car', plate: 'FA2233', ownerRef }]);

    expect(response.body.message).toBe('index 0, field plate: can mean FA-2233 or FA2-233; expected a hyphen');
  });

  it('means only a vehicle of its own kind', async () => {
    const ownerRef = await insertCars('FA-2233');
    await insertVehicle({ kind: 'motorcycle', plate: 'FA2-233', ownerRef });

    await insertCars('FA2233');

    expect(await listPlates(vehicles)).toEqual(['FA-2233', 'FA2-233']);
  });

  it('is one new vehicle when a batch spells it in two ways', async () => {
    await insertCars('CAR0002', 'CAR-0002');

    expect(await listPlates(vehicles)).toEqual(['CAR-0002']);
  });

  it("takes the vehicle's spelling on a ticket", async () => {
    await insertTicket({ ownerRef: await insertCars('CAR-0002'), plate: 'car0002' });

    expect(await listPlates(tickets)).toEqual(['CAR-0002']);
  });

  it('reports the stored coach', async () => {
    await reportCoach({ plate: 'KAA-6001' });

    await reportCoach({ plate: 'KAA6001' });

    expect(await listPlates(coaches)).toEqual(['KAA-6001']);
  });
});

describe('a numeric key', () => {
  it.each([
    ['1234567', '0001234567'],
    ['0001234567', '1234567'],
  ])('%s is rejected if %s is stored', async (ticketNo, storedTicketNo) => {
    const ticket = await insertTicket({ ownerRef: (await insertPerson()).userRef, ticketNo: storedTicketNo });

    const response = await putRecords('tickets', [{ ...ticket, ticketNo }]);

    expect(response.body.message).toContain(`differs from the stored key ${storedTicketNo} only in leading zeros`);
  });

  it('is rejected as a JSON number that has lost digits', async () => {
    const response = await putRecords('tickets', [buildTicket({ ownerRef: 'owner', ticketNo: 2 ** 60 })]);

    expect(response.body.message).toContain('field ticketNo: the number is too large');
  });
});
