import { randomUUID } from 'node:crypto';
import { omitKey } from '../../../src/utils/omitKey';
import { addRecord, createPage, getCollection } from '../collections';

export function createMessage(fields) {
  return {
    id: randomUUID(),
    fromStaff: false,
    text: 'The mixer drips at the spout.',
    photoUrls: [],
    at: new Date().toISOString(),
    ...fields,
  };
}

export function addTicket({ messages = [createMessage()], ...fields } = {}) {
  return addRecord('tickets', {
    id: randomUUID(),
    number: 1001 + getCollection('tickets').length,
    userId: randomUUID(),
    topic: 'product',
    status: 'open',
    excerpt: messages[0].text,
    materialNumber: null,
    product: null,
    scannedCode: null,
    serial: null,
    partNumber: null,
    createdAt: messages[0].at,
    updatedAt: messages[0].at,
    messages,
    ...fields,
  });
}

/** Returns the text fields of a multipart body, and the URIs of its files as `photoUris`. */
export function parseFormParts(parts) {
  const textParts = parts.filter((part) => !part.uri);
  return {
    ...Object.fromEntries(textParts.map((part) => [part.fieldName, part.string])),
    photoUris: parts.flatMap((part) => part.uri ?? []),
  };
}

function createUserMessage(parts) {
  const { text, photoUris } = parseFormParts(parts);
  return createMessage({
    text,
    photoUrls: photoUris.map(() => `/private-files/${randomUUID()}.jpg`),
  });
}

function findTicket(ticketId) {
  return getCollection('tickets').find(({ id }) => id === ticketId);
}

export const handlers = {
  'GET /tickets': ({ query }) =>
    createPage(
      getCollection('tickets').map((ticket) => omitKey(ticket, 'messages')),
      query,
    ),
  'GET /tickets/{id}': ({ params }) => findTicket(params.id),
  'POST /tickets': ({ body }) =>
    addTicket({ topic: parseFormParts(body).topic, messages: [createUserMessage(body)] }),
  'POST /tickets/{id}/messages': ({ params, body }) => {
    const ticket = findTicket(params.id);
    ticket.messages.push(createUserMessage(body));
    return Object.assign(ticket, { status: 'open' });
  },
};
