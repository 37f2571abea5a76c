import { pgEnum } from 'drizzle-orm/pg-core';

export const vehicleKind = pgEnum('vehicle_kind', ['car', 'motorcycle']);
