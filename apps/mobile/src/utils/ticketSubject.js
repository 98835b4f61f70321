import { TICKET_REFERENCE_NAMES } from '../validation/ticket.schemas';

/** Returns the ticket form's values for the route params of `ContactService`. */
export function createTicketSubject({ topic, product, serial, partNumber, scannedCode }) {
  return {
    topic: topic ?? (product || scannedCode ? 'product' : ''),
    product: product ?? null,
    serial: serial ?? null,
    partNumber: partNumber ?? null,
    scannedCode: scannedCode ?? null,
  };
}

/** Returns whether the route `params` name another product, code or topic than the form's `values`. */
export function namesOtherSubject(params, values) {
  const isOtherProduct =
    params.product && params.product.materialNumber !== values.product?.materialNumber;
  return (
    isOtherProduct ||
    ['topic', ...TICKET_REFERENCE_NAMES].some(
      (name) => params[name] && params[name] !== values[name],
    )
  );
}
