import { expect, it } from 'vitest';
import { redactDescription } from '../../../src/after-sales/customer-requests/redaction.js';
import { CONSUMER_CONTACT } from '../../factories/customer-requests.js';

function redactText(description, contactFields) {
  const consumerContact = { ...CONSUMER_CONTACT, ...contactFields };
  return redactDescription({ description, country: 'DE', consumerContact });
}

it.each([
  '0171 / 392 00 45',
  '+43 1 2345678',
  '0049 171 3920045',
  '(030) 23125-777',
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
  ['Baker Street', { street: '221b Baker Street' }],
  ['221b Baker Street', { street: '221b Baker Street' }],
])('removes %s for the contact %j', (contactDetail, contactFields) => {
  expect(redactText(`Ring at ${contactDetail}!`, contactFields)).toBe('Ring at […]!');
});

it.each([
  '01.03.2027',
  '08565000',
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
