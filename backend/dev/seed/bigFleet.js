const VEHICLE_COUNT = 200;

/** The `bigfleet` login's vehicles. Every tenth is a motorcycle that shares the previous vehicle's plate. */
export const BIG_FLEET_VEHICLES = Array.from({ length: VEHICLE_COUNT }, (_, index) => {
  const isMotorcycle = index % 10 === 1;
  return {
    ownerRef: 'bigfleet',
    kind: isMotorcycle ? 'motorcycle' : 'car',
    plate: `RDA-${6001 + index - Number(isMotorcycle)}`,
  };
});
