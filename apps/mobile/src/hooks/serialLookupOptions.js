import { ApiError } from '../api/ApiError';
import { lookUpProduct } from '../services/products.service';
import { createUnit } from '../utils/projects';

async function lookUpSerial(serial, signal) {
  const result = await lookUpProduct({ code: serial }, { signal }).catch((error) => {
    if (error.code !== 'PRODUCT_NOT_FOUND') {
      throw error;
    }
  });
  // A material number finds a product too, but no serial record.
  if (!result?.serialRecord) {
    throw new ApiError({
      status: 404,
      code: 'SERIAL_NOT_FOUND',
      message: `Unknown serial ${serial}`,
    });
  }
  return createUnit(result);
}

/** For `SerialField`. Unlike the warranty form's lookup, this one is open to employees. */
export function getSerialLookupOptions(serial) {
  return {
    queryKey: ['serialLookup', serial],
    queryFn: ({ signal }) => lookUpSerial(serial, signal),
  };
}
