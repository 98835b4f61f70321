import { useQuery } from '@tanstack/react-query';
import * as productsService from '../services/products.service';

// Lets Product detail use the lookup's response instead of sending a second request.
const PRODUCT_STALE_TIME_MS = 30_000;

export const productKeys = {
  all: ['products'],
  getDetail: (materialNumber) => ['products', 'detail', materialNumber],
};

export function useProduct(materialNumber) {
  return useQuery({
    queryKey: productKeys.getDetail(materialNumber),
    queryFn: () => productsService.getProduct(materialNumber),
    staleTime: PRODUCT_STALE_TIME_MS,
  });
}
