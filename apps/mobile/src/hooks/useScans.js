import { useQueryClient } from '@tanstack/react-query';
import * as productsService from '../services/products.service';
import { parseScanCode } from '../utils/parseScanCode';
import { productKeys } from './useProducts';

/** Returns a function that resolves a code to the outcome `found`, `unknown` or `unreachable`. */
export function useCodeLookup() {
  const queryClient = useQueryClient();

  return async function lookUpCode(code) {
    try {
      const result = await productsService.lookUpProduct({ code, ...parseScanCode(code) });
      queryClient.setQueryData(
        productKeys.getDetail(result.product.materialNumber),
        result.product,
      );
      return { outcome: 'found', code, ...result };
    } catch (error) {
      return { outcome: error.isRetryable ? 'unreachable' : 'unknown', code, error };
    }
  };
}
