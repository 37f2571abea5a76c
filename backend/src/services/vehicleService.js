import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { mileageReadings, vehicles } from '../db/schema/index.js';
import { createApiError, createInvalidRequestError, createNotFoundError } from '../utils/apiError.js';
import { filterByPlate } from '../utils/plates.js';

const READING_COUNT = 2;

const VEHICLE_COLUMNS = {
  kind: vehicles.kind,
  plate: vehicles.plate,
  ownerRef: vehicles.ownerRef,
  nextInspection: vehicles.nextInspection,
  // A deadline before nextInspection is left from the previous inspection, by an import that omitted the column.
  inspectionDeadline: sql`case
    when ${vehicles.inspectionDeadline} >= ${vehicles.nextInspection} then ${vehicles.inspectionDeadline}
    else (${vehicles.nextInspection} + interval '1 month')::date
  end`,
};

/**
 * Returns the first of `candidates` that a typed `plate` names, ignoring case, width and hyphen.
 * Throws a 404 if there is none, and a 400 `kind_required` if a car and a motorcycle match and `kind` is absent.
 */
export function matchVehicleByPlate(candidates, { plate, kind }) {
  const candidatesOfKind = candidates.filter((candidate) => !kind || candidate.kind === kind);
  const [vehicle, ...otherMatches] = filterByPlate(candidatesOfKind, plate);
  if (!vehicle) {
    throw createNotFoundError('plate', plate);
  }
  if (otherMatches.some((match) => match.kind !== vehicle.kind)) {
    throw createApiError(400, 'kind_required', `plate ${plate} matches a car and a motorcycle; expected a kind`);
  }
  if (otherMatches.some((match) => match.plate !== vehicle.plate)) {
    throw createInvalidRequestError(`plate ${plate} matches several plates; expected a hyphen, as in ${vehicle.plate}`);
  }
  return vehicle;
}

export function createVehicleService({ database }) {
  const isOwned = and(eq(vehicles.ownerRef, sql.placeholder('userRef')), isNull(vehicles.voidedAt));
  const selectVehicles = database
    .select(VEHICLE_COLUMNS)
    .from(vehicles)
    .where(isOwned)
    .orderBy(vehicles.kind, vehicles.plate)
    .prepare('select_vehicles');

  const selectLatestReadings = database
    .select({
      plate: mileageReadings.plate,
      readAt: mileageReadings.readAt,
      km: mileageReadings.km,
      source: mileageReadings.source,
      sourceEn: mileageReadings.sourceEn,
    })
    .from(mileageReadings)
    .where(and(eq(mileageReadings.plate, sql.placeholder('plate')), eq(mileageReadings.kind, sql.placeholder('kind'))))
    // Readings have no time of day, so the higher of two on one day counts as the later.
    .orderBy(desc(mileageReadings.readAt), desc(mileageReadings.km))
    .limit(READING_COUNT)
    .prepare('select_latest_mileage_readings');

  function listVehicles(userRef) {
    return selectVehicles.execute({ userRef });
  }

  /** Resolves a typed `{ plate, kind }` to one of the person's vehicles; see `matchVehicleByPlate`. */
  async function getOwnVehicle(userRef, vehicleKey) {
    return matchVehicleByPlate(await listVehicles(userRef), vehicleKey);
  }

  return {
    listVehicles,
    getOwnVehicle,

    async getMileage(userRef, vehicleKey) {
      const vehicle = await getOwnVehicle(userRef, vehicleKey);
      return { vehicle, readings: await selectLatestReadings.execute(vehicle) };
    },
  };
}
