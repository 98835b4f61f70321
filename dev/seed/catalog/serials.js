import { formatISO, subDays } from 'date-fns';
import { createSerial } from './identifiers.js';
import { PRODUCTS } from './products.js';

const UNITS_PER_PRODUCT = 10;
const MAX_AGE_DAYS = 730;
const BATCH_INTERVAL_DAYS = 72;

/** `{ serial, materialNumber, productionDate }`, oldest first. Neighbors differ in product. */
export const SERIALS = Array.from({ length: UNITS_PER_PRODUCT }).flatMap((_, batchIndex) =>
  PRODUCTS.map(({ materialNumber }, productIndex) => {
    const ageDays = MAX_AGE_DAYS - batchIndex * BATCH_INTERVAL_DAYS - productIndex;
    return {
      serial: createSerial(materialNumber, batchIndex + 1),
      materialNumber,
      productionDate: formatISO(subDays(new Date(), ageDays), { representation: 'date' }),
    };
  }),
);
