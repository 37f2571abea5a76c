import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { INSPECTION_NOTICE_DAY_COUNT } from '../../shared/inspections.js';
import { mileageReadings, vehicles } from '../db/schema/index.js';
import { createApiError, createInvalidRequestError, createNotFoundError } from '../utils/apiError.js';
import { MANUFACTURE_MONTH_FORMATS, normalizeManufactureMonth } from '../utils/manufactureMonth.js';
import { filterByPlate, getPlateSearchKey } from '../utils/plates.js';

const READING_COUNT = 2;

export const VEHICLE_COLUMNS = {
  kind: vehicles.kind,
  plate: vehicles.plate,
  ownerRef: vehicles.ownerRef,
  manufactureMonth: vehicles.manufactureMonth,
  nextInspection: vehicles.nextInspection,
  inspectionNoticeDate: sql`${vehicles.nextInspection} - ${INSPECTION_NOTICE_DAY_COUNT}::integer`,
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

  const selectCars = database
    .select(VEHICLE_COLUMNS)
    .from(vehicles)
    .where(
      and(
        // The expression of vehicles_plate_search_index.
        eq(sql`replace(${vehicles.plate}, '-', '') collate "C"`, sql.placeholder('searchKey')),
        eq(vehicles.kind, 'car'),
        eq(vehicles.manufactureMonth, sql.placeholder('month')),
        isNull(vehicles.voidedAt),
      ),
    )
    .prepare('select_cars_by_plate_and_month');

  const selectLatestReadings = database
    .selectDistinctOn([mileageReadings.readAt], {
      plate: mileageReadings.plate,
      readAt: mileageReadings.readAt,
      km: mileageReadings.km,
      source: mileageReadings.source,
      sourceEn: mileageReadings.sourceEn,
    })
    .from(mileageReadings)
    .where(and(eq(mileageReadings.plate, sql.placeholder('plate')), eq(mileageReadings.kind, sql.placeholder('kind'))))
    // The readings of one day are one inspection. They have no time of day, so the highest counts as the latest.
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

    /** Finds anyone's car. An unknown `plate` and a wrong `manufactureMonth` throw the same 404. */
    async lookUpMileage({ plate, manufactureMonth }) {
      const month = normalizeManufactureMonth(manufactureMonth);
      if (!month) {
        throw createInvalidRequestError(
          `manufactureMonth is "${manufactureMonth}"; expected ${MANUFACTURE_MONTH_FORMATS}`,
        );
      }
      const candidates = await selectCars.execute({ searchKey: getPlateSearchKey(plate), month });
      const car = matchVehicleByPlate(candidates, { plate });
      return { readings: await selectLatestReadings.execute(car), nextInspection: car.nextInspection };
    },
  };
}
