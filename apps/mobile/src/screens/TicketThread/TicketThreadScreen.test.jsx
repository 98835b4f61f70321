import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addTicket, createMessage } from '../../../test/fake-api/routes/tickets';
import { pressButton, pressElement, pressTab, typeText } from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { restartAppDuringCapture } from '../../../test/restartAppDuringCapture';

async function openThread() {
  await pressTab('Account');
  await pressButton(/^My tickets/);
  await pressButton(/Answered/);
  await screen.findByText('Please send a photo.');
}

async function openAnsweredTicket() {
  const ticket = addTicket({
    status: 'answered',
    messages: [createMessage(), createMessage({ fromStaff: true, text: 'Please send a photo.' })],
  });
  await renderApp();
  await openThread();
  return ticket;
}

it('shows a sent reply with its photo, and clears the form', async () => {
  await openAnsweredTicket();
  await typeText('Your reply', 'Here');
  await pressButton('Camera');
  await screen.findByLabelText('Photo 1');

  await pressButton('Send');

  expect(await screen.findByText('Here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(''));
});

it('keeps an unsent reply through a restart', async () => {
  await openAnsweredTicket();
  await typeText('Your reply', 'The label says');

  await restartApp();
  await openThread();

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('The label says');
});

it('reopens the reply with the new photo after Android killed the process during a capture', async () => {
  await openAnsweredTicket();
  await typeText('Your reply', 'The label says');

  await restartAppDuringCapture({ pendingPhotoCount: 1 });

  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('The label says');
});

it("marks the ticket's notifications as read", async () => {
  const ticket = await openAnsweredTicket();

  await waitFor(() =>
    expect(fakeApi.listRequests('POST /notifications/read-all')).toMatchObject([
      { query: { subjectId: ticket.id } },
    ]),
  );
});

it('opens a link in a reply, without the punctuation after it', async () => {
  const replies = ['Please send a photo.', 'See www.example.com/care?a=1.'];
  addTicket({
    status: 'answered',
    messages: replies.map((text) => createMessage({ fromStaff: true, text })),
  });
  await renderApp();
  await openThread();

  await pressElement('link', 'www.example.com/care?a=1');

  expect(testDevice.controls.listEvents('openUrl')).toMatchObject([
    { url: 'https://www.example.com/care?a=1' },
  ]);
});
