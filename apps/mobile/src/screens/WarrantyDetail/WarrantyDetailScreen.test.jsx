import { screen, waitFor } from '@testing-library/react-native';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { addWarranty } from '../../../test/fake-api/routes/warranties';
import { pressButton, pressTab, setAirplaneMode, typeText } from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';
import { renderWarrantyList } from '../../../test/warrantyInteractions';

const RESEND_LABEL = 'Correct or resend e-mail';

async function openWarranty(fields) {
  const warranty = addWarranty(fields);
  await renderWarrantyList();
  await pressButton(/Shower/);
  return warranty;
}

function findDeviceEvent(type) {
  return waitFor(() => {
    const events = testDevice.controls.listEvents(type);
    expect(events).toHaveLength(1);
    return events[0];
  });
}

it('opens the certificate at its signed URL', async () => {
  const { certificateUrl } = await openWarranty();

  await pressButton(/Open certificate/);

  expect((await findDeviceEvent('openInBrowser')).url).toContain(certificateUrl);
});

it('shares the certificate as a PDF that is named after the serial', async () => {
  await openWarranty({ serial: 'AB123456' });

  await pressButton('Share certificate');

  expect(await findDeviceEvent('shareFile')).toMatchObject({
    uri: expect.stringMatching(/AB123456\.pdf$/),
    mimeType: 'application/pdf',
  });
});

it('resends to a corrected address', async () => {
  const warranty = await openWarranty();

  await pressButton(RESEND_LABEL);
  await typeText('Customer’s e-mail address', 'brandt@home.example');
  await pressButton('Send');

  await screen.findAllByText('brandt@home.example');
  expect(warranty.remainingResendCount).toBe(2);
});

it('offers no resend after the third', async () => {
  await openWarranty({ remainingResendCount: 0 });

  expect(await screen.findByText(/can’t be resent any more/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: RESEND_LABEL })).toBeNull();
});

it('disables resending offline', async () => {
  await openWarranty();

  await setAirplaneMode(true);

  expect(screen.getByRole('button', { name: RESEND_LABEL })).toBeDisabled();
});

it('reports a delayed confirmation', async () => {
  await openWarranty({ confirmationState: 'delayed' });

  expect(await screen.findByText('E-mail not sent yet')).toBeOnTheScreen();
});

it('follows a queued confirmation until it is sent', async () => {
  const warranty = await openWarranty({ confirmationState: 'queued' });
  await screen.findByText('Sending e-mail…');

  warranty.confirmationState = 'sent';

  expect(await screen.findByText('Sent by e-mail')).toBeOnTheScreen();
});

it('opens from the notification of a voiding, and shows the reason', async () => {
  const { id, serial } = addWarranty({
    state: 'voided',
    voidedAt: '2027-03-03T09:00:00.000Z',
    voidReason: 'Wrong serial number',
    certificateUrl: null,
  });
  addNotification({ type: 'warrantyVoided', subjectId: id, params: { serial } });
  await renderApp();
  await pressTab('Account');
  await pressButton(/^Notifications/);

  await pressButton(/Warranty extension cancelled/);

  expect(await screen.findByText('Wrong serial number')).toBeOnTheScreen();
});

it('explains why an erased consumer has no certificate', async () => {
  await openWarranty({ consumerName: null, consumerEmail: null, certificateUrl: null });

  expect(await screen.findByText(/erased at their request/)).toBeOnTheScreen();
  expect(screen.queryByText('Open certificate')).toBeNull();
});
