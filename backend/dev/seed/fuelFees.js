import { getQuarter } from 'date-fns/getQuarter';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { addCalendarDays } from '../../src/utils/time.js';
import { createBarcodes } from './barcodes.js';
import { BIG_FLEET_VEHICLES } from './bigFleet.js';
import { FLEET_PLATES, YIJUN_CAR_PLATE, YIJUN_MOTORCYCLE_PLATE } from './plates.js';

// Each vehicle has `periodCount` fees, of which the latest `unpaidCount` are unpaid.
const VEHICLES = [
  {
    ownerRef: 'yijun',
    kind: 'car',
    plate: YIJUN_CAR_PLATE,
    amount: 6180,
    dueInDays: 24,
    periodCount: 3,
    unpaidCount: 1,
  },
  {
    ownerRef: 'yijun',
    kind: 'motorcycle',
    plate: YIJUN_MOTORCYCLE_PLATE,
    amount: 450,
    dueInDays: 24,
    periodCount: 2,
    unpaidCount: 0,
  },
  ...FLEET_PLATES.map((plate, index) => ({
    ownerRef: 'fleet',
    kind: 'car',
    plate,
    amount: 7425,
    dueInDays: 10,
    periodCount: 6,
    unpaidCount: index === 0 ? 2 : 1,
    isQuarterly: true,
  })),
  ...BIG_FLEET_VEHICLES.filter(({ kind }) => kind === 'car').map((vehicle) => ({
    ...vehicle,
    amount: 6180,
    dueInDays: 24,
    periodCount: 1,
    unpaidCount: 1,
  })),
];

function createFees({ dueInDays, periodCount, unpaidCount, isQuarterly, ...fee }, { getDate }) {
  return Array.from({ length: periodCount }, (_, index) => {
    const dueDay = subMonths(parseISO(getDate(dueInDays)), index * (isQuarterly ? 3 : 12));
    const dueDate = lightFormat(dueDay, 'yyyy-MM-dd');
    const year = dueDay.getFullYear();
    const quarter = isQuarterly ? getQuarter(dueDay) : null;
    const serialNo = `${year}${quarter ?? 0}${fee.plate.replace('-', '')}`;
    const payment = index >= unpaidCount && {
      paidAt: `${addCalendarDays(dueDate, -27)} 18:05`,
      receiptNo: `S${serialNo}`,
    };
    return { ...fee, id: `F${serialNo}`, year, quarter, dueDate, ...payment };
  });
}

/** @type {import('./index.js').Seed} */
export const fuelFeeSeed = {
  recordType: 'fuel-fees',
  createItems: (calendar) =>
    VEHICLES.flatMap((vehicle) => createFees(vehicle, calendar)).map((fee, index) => ({
      ...fee,
      ...createBarcodes(index, fee.amount, fee.dueDate),
    })),
};
