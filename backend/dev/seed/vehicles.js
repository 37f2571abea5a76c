import { BIG_FLEET_VEHICLES } from './bigFleet.js';
import { FLEET_PLATES, YIJUN_CAR_PLATE, YIJUN_MOTORCYCLE_PLATE } from './plates.js';

const INSPECTION = { source: '定期檢驗', sourceEn: 'Periodic inspection' };
const REINSPECTION = { source: '覆驗', sourceEn: 'Re-inspection' };
const CONTRACTED_INSPECTION = {
  source: '定期檢驗（桃園市中壢區永順大型汽車修護股份有限公司附設代檢廠）',
  sourceEn: 'Periodic inspection at Yongshun Heavy Vehicle Service Co., Ltd., a contracted garage in Zhongli, Taoyuan',
};

const createFleetVehicle = (index) => ({
  ownerRef: 'fleet',
  kind: 'car',
  plate: FLEET_PLATES[index],
  manufactureMonth: '2015-06',
});

// Together these cover each mileage anomaly, each number of readings and each inspection status.
const VEHICLES = [
  {
    ownerRef: 'yijun',
    kind: 'car',
    plate: YIJUN_CAR_PLATE,
    manufactureMonth: '2018-01',
    inspectionInDays: 18,
    readings: [
      { dayOffset: -172, km: 49_000, ...INSPECTION },
      { dayOffset: -355, km: 52_000, ...INSPECTION },
      { dayOffset: -540, km: 47_310, ...INSPECTION },
    ],
  },
  { ownerRef: 'yijun', kind: 'motorcycle', plate: YIJUN_MOTORCYCLE_PLATE, readings: [] },
  {
    ...createFleetVehicle(0),
    inspectionInDays: -45,
    readings: [
      { dayOffset: -228, km: 1_284_630, ...CONTRACTED_INSPECTION },
      { dayOffset: -410, km: 1_021_400, ...CONTRACTED_INSPECTION },
    ],
  },
  {
    ...createFleetVehicle(1),
    inspectionInDays: 140,
    readings: [
      { dayOffset: -42, km: 318_250, ...INSPECTION },
      { dayOffset: -226, km: 274_900, ...INSPECTION },
    ],
  },
  { ...createFleetVehicle(2), inspectionInDays: -10, readings: [{ dayOffset: -372, km: 86_020, ...INSPECTION }] },
  {
    ...createFleetVehicle(3),
    inspectionInDays: 165,
    readings: [
      { dayOffset: -16, km: 402_118, ...REINSPECTION },
      { dayOffset: -16, km: 402_106, ...INSPECTION },
      { dayOffset: -200, km: 455_300, ...INSPECTION },
    ],
  },
  { ...createFleetVehicle(4), inspectionInDays: 75, readings: [] },
  ...BIG_FLEET_VEHICLES.map((vehicle, index) => ({ ...vehicle, inspectionInDays: 10 + index, readings: [] })),
];

/** @type {import('./index.js').Seed} */
export const vehicleSeed = {
  recordType: 'vehicles',
  createItems: ({ getDate }) =>
    VEHICLES.map(({ ownerRef, kind, plate, manufactureMonth = null, inspectionInDays }) => ({
      ownerRef,
      kind,
      plate,
      manufactureMonth,
      nextInspection: inspectionInDays === undefined ? null : getDate(inspectionInDays),
    })),
};

/** @type {import('./index.js').Seed} */
export const mileageReadingSeed = {
  recordType: 'mileage-readings',
  createItems: ({ getDate }) =>
    VEHICLES.flatMap(({ kind, plate, readings }) =>
      readings.map(({ dayOffset, ...reading }, index) => ({
        ...reading,
        id: `${plate}-${index}`,
        kind,
        plate,
        readAt: getDate(dayOffset),
      })),
    ),
};
