import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { cancelBooking, createBooking, createEvent } from '../../factories/events.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer({ PROGRAM_TIME_ZONE: 'Europe/Berlin' });

beforeEach(() => {
  testServer.clock.setTime('2031-03-20T09:00:00Z');
});

async function receiveLatestMail(user) {
  await runQueuedJobs();
  const mail = testServer.inbox.listMails(user.email).at(-1);
  return {
    ...mail,
    calendarLines: mail.attachments[0].content.toString().replaceAll('\r\n ', '').split(/\r?\n/),
  };
}

it.each([
  ['en', /Start: Monday,? 31 March 2031 at 09:00 CEST/],
  ['de', /Beginn: Montag, 31\. März 2031 um 09:00 MESZ/],
])('states the local time after a daylight-saving change in %s', async (language, expectedText) => {
  const user = await createUser({ language });

  await createBooking(user, await createEvent({ startsAt: '2031-03-31T07:00:00Z' }));

  const mail = await receiveLatestMail(user);
  expect(mail.text).toMatch(expectedText);
  expect(mail.calendarLines).toContain('DTSTART:20310331T070000Z');
});

it('keeps the UID and increments the sequence for a move and a cancellation', async () => {
  const adminClient = createClient(await createAdministrator());
  const user = await createUser();
  const event = await createEvent({ startsAt: '2031-03-31T07:00:00Z' });
  const uidLine = `UID:${(await createBooking(user, event)).id}`;

  const confirmation = await receiveLatestMail(user);
  await adminClient.patch(`/admin/events/${event.id}`).send({ startsAt: '2031-03-31T06:00:00Z' });
  const move = await receiveLatestMail(user);
  await adminClient.post(`/admin/events/${event.id}/cancel`).send({ reason: 'Trainer is ill' });
  const cancellation = await receiveLatestMail(user);

  expect(confirmation.calendarLines).toEqual(expect.arrayContaining([uidLine, 'SEQUENCE:0']));
  expect(move.calendarLines).toEqual(
    expect.arrayContaining([uidLine, 'SEQUENCE:1', 'DTSTART:20310331T060000Z']),
  );
  expect(cancellation.calendarLines).toEqual(
    expect.arrayContaining([uidLine, 'SEQUENCE:2', 'METHOD:CANCEL', 'STATUS:CANCELLED']),
  );
  expect(cancellation.text).toContain('Trainer is ill');
});

it('includes the joining link in a confirmation but not in a cancellation', async () => {
  const joiningUrl = 'https://meet.example/j/42';
  const user = await createUser();
  const booking = await createBooking(user, await createEvent({ joiningUrl }));
  const confirmation = await receiveLatestMail(user);

  await cancelBooking(user, booking);

  const cancellation = await receiveLatestMail(user);
  expect(confirmation.text).toContain(joiningUrl);
  expect([cancellation.text, ...cancellation.calendarLines].join()).not.toContain(joiningUrl);
});

it('keeps markup and line breaks of a title as text', async () => {
  const user = await createUser();

  await createBooking(user, await createEvent({ title: '<b>Łódź</b>; A\nSTATUS:X' }));

  const mail = await receiveLatestMail(user);
  expect(mail.html).toContain('&lt;b&gt;Łódź&lt;/b&gt;');
  expect(mail.calendarLines).toContain('SUMMARY:<b>Łódź</b>\\; A\\nSTATUS:X');
});

it.each([
  ['REQUEST', () => {}],
  ['CANCEL', cancelBooking],
])('sends %s with an organizer, an attendee and the MIME method', async (method, changeBooking) => {
  const user = await createUser();

  await changeBooking(user, await createBooking(user, await createEvent()));

  const { attachments, calendarLines } = await receiveLatestMail(user);
  expect(attachments[0].headers.get('content-type').params.method).toBe(method);
  expect(calendarLines).toEqual(
    expect.arrayContaining([
      `METHOD:${method}`,
      expect.stringMatching(/^ORGANIZER.*:mailto:service@manufacturer.example$/i),
      expect.stringMatching(new RegExp(`^ATTENDEE.*:mailto:${user.email}$`, 'i')),
    ]),
  );
});
