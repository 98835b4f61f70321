export function createIdempotencyOptions(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
