import { expect, it } from 'vitest';
import { redactDescription } from '../../../src/after-sales/customer-requests/redaction.js';

const CONSUMER_CONTACT = {
  name: 'Eva Lindqvist',
  phone: '+493023125777',
  street: 'Kastanienallee 77',
};
const CATALOG_KEYS = [
  '08565000',
  '458103001',
  '4005176000003',
  'AB123456',
  '7654321',
  '23125777',
  '234',
  '5678',
];

function redactText(description, contactFields) {
  const consumerContact = { ...CONSUMER_CONTACT, ...contactFields };
  return redactDescription({ description, consumerContact }, CATALOG_KEYS);
}

it.each([
  '0171 / 392 00 45',
  '+43 1 2345678',
  '0049 171 3920045',
  '(030) 23125-777',
  '0221 23125333, 0171 2345678',
  '0 1 7 1 - 2 3 4 5 6 7 8',
  '0171\u200b234\n5678',
  '０１７１ ２３４５６７８',
  '06.12.10.12.11',
  '0171 12.10.27',
  '234567',
  '4005176000010',
  'jörg.b@müller-bau.example',
  'EVA  LINDQVIST',
  'Lindqvist',
  'Lindqvists',
  'eva',
  'kastanienallee77',
  'Kastanienallee',
])('removes %s', (contactDetail) => {
  expect(redactText(`Contact: ${contactDetail}. Thanks`)).toBe('Contact: […]. Thanks');
});

it.each([
  ['Mueller', { name: 'Jörg Müller' }],
  ['Müller', { name: 'Joerg Mueller' }],
  ['WEISS', { name: 'Ida Weiß' }],
  ['Rene', { name: 'René Roth' }],
  ['Roth', { name: 'Ida Sommer-Roth' }],
  ['Berg', { name: 'Anna van der Berg' }],
  ['Li', { name: 'Li Wei' }],
  ['Hauptstr. 5', { street: 'Hauptstraße 5' }],
  ['Hauptstrasse', { street: 'Hauptstr. 5 a' }],
  ['Berliner Straße', { street: 'Berliner Str.12' }],
  ['Hauptstraße 5', { street: 'Hauptstraße 5, 2. OG' }],
  ['John F Kennedy Platz', { street: 'John-F.-Kennedy-Platz 1' }],
  ['Straße des 17. Juni 135', { street: 'Straße des 17. Juni 135' }],
  ['Q7, 12', { street: 'Q7 12' }],
  ['Goethe Str. 12', { street: 'Goethestraße 12' }],
  ['Goethe-Straße Nr. 12', { street: 'Goethestr. 12' }],
  ['Goethestr.12', { street: 'Hinterhaus, Goethe Straße 12' }],
  ['Muehlenweg', { street: 'Mühlenweg 3' }],
  ['Mühlen Weg 3', { street: 'Muehlenweg 3' }],
  ['Muhlenweg', { street: 'Mu\u0308hlenweg 3' }],
  ['Schloß-Str. 1', { street: 'Schlossstrasse 1' }],
  ['Kreis Straße', { street: 'Kreisstraße 4' }],
  ['Baker St', { street: '221b Baker Street' }],
  ['Baker Street', { street: '221b Baker Street' }],
  ['221b Baker Street', { street: '221b Baker Street' }],
])('removes %s for the contact %j', (contactDetail, contactFields) => {
  expect(redactText(`Ring at ${contactDetail}!`, contactFields)).toBe('Ring at […]!');
});

it.each([
  '01.03.2027',
  '1. 3. 2027',
  '2027-03-01',
  '3/28/2027',
  'March 12, 2027',
  '01.03.27',
  '03/2019',
  '01.03.2027-05.03.2027',
  '01.03.2027, 08:00 - 12:00',
  '01.03.2027 10 Uhr',
  '08565000',
  '2 08565000, 7654321',
  'Art.Nr.08 565 000',
  'ab123456',
  '458.103.00.1',
  '4005176000003',
  '1200 x 900 mm',
  '77 cm',
  'Evaluation',
])('keeps %s', (jobDetail) => {
  expect(redactText(`Detail: ${jobDetail}`)).toBe(`Detail: ${jobDetail}`);
});

it.each([
  ['Der Mischer von 2010 tropft', { name: 'Anna von der Heide' }],
  ['Meine Frau ist zu Hause', { name: 'Frau Sommer' }],
  ['A mixer drips', { name: 'A. Sommer' }],
  ['Bitte am Montag', { street: 'Am Markt 3' }],
  ['The mixer drips', { name: '.*', street: null }],
])('keeps "%s" for the contact %j', (description, contactFields) => {
  expect(redactText(description, contactFields)).toBe(description);
});

it.each([
  ['Please call 0171 2345678 9am to 5pm', 'Please call […] 9am to 5pm'],
  ['From 01.03.2027 0171 2345678', 'From 01.03.2027 […]'],
  ['Part 08565000, 0171 2345678', 'Part 08565000, […]'],
])('separates the phone number in "%s"', (description, expectedText) => {
  expect(redactText(description)).toBe(expectedText);
});

it.each(['0171 7654321', '0049 171 7654321', '234 5678', '23125777'])(
  'removes the phone number %s although the catalog has its digit groups',
  (phoneNumber) => {
    expect(redactText(`Call ${phoneNumber}`)).toBe('Call […]');
  },
);
