import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * A `useMutation` that calls `mutationFn(variables, idempotencyKey)`. The key belongs to one attempt
 * and its retries: it ends with the server's answer, with `reset`, and when the component unmounts.
 * @template TData, TVariables
 * @param {{mutationFn: (variables: TVariables, idempotencyKey: string) => Promise<TData>} & Record<string, unknown>} options
 * @returns {import('@tanstack/react-query').UseMutationResult<TData, Error, TVariables>}
 */
export function useIdempotentMutation({ mutationFn, ...mutationOptions }) {
  const idempotencyKey = useRef(null);

  async function sendAttempt(variables) {
    idempotencyKey.current ??= randomUUID();
    try {
      const result = await mutationFn(variables, idempotencyKey.current);
      idempotencyKey.current = null;
      return result;
    } catch (error) {
      // A 429 leaves the outcome of an earlier request of this attempt unknown.
      if (!error.isRetryable && error.status !== 429) {
        idempotencyKey.current = null;
      }
      throw error;
    }
  }

  const mutation = useMutation({ ...mutationOptions, mutationFn: sendAttempt });

  function abandonAttempt() {
    idempotencyKey.current = null;
    mutation.reset();
  }

  return { ...mutation, reset: abandonAttempt };
}
