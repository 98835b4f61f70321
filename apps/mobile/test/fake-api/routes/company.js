import { randomUUID } from 'node:crypto';
import { addRecord, getCollection } from '../collections';

/** Returns the one company of all fake users. Tests change it with `Object.assign`. */
export function getCompany() {
  return (
    getCollection('companies')[0] ??
    addRecord('companies', {
      id: randomUUID(),
      name: 'Berger Haustechnik',
      vatId: null,
      street: 'Werkstr. 1',
      postcode: '10115',
      city: 'Berlin',
      country: 'DE',
      phone: '+49301234567',
      formattedPhone: '+49 30 1234567',
      status: 'Bronze',
      points: 0,
      createdAt: '2026-01-15T09:00:00.000Z',
    })
  );
}

export const handlers = {
  'GET /company': () => getCompany(),
};
