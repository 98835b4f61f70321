import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { addProduct } from '../../../test/fake-api/routes/products';
import { addSafetyNotice, createAffectedSerial } from '../../../test/fake-api/routes/safetyNotices';
import { addWarranty } from '../../../test/fake-api/routes/warranties';
import { pressButton, pressTab } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openNotice(pageFields) {
  const product = addProduct();
  const { id, title } = addSafetyNotice(product, pageFields);
  addNotification({
    type: 'safetyNoticePublished',
    subjectId: id,
    params: { title, productName: product.name, count: 1 },
  });
  await renderApp();
  await pressTab('Account');
  await pressButton(/^Notifications/);
  await pressButton(/Safety notice: Risk of scalding/);
}

it('opens from the notification with the affected serials', async () => {
  await openNotice({
    items: [
      createAffectedSerial(),
      createAffectedSerial({ serial: 'SN100002', productionDate: null, consumerName: null }),
    ],
  });

  expect(await screen.findByText('2 of your installations are affected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Eva Lang/ })).toHaveTextContent(
    /SN100001.*Made 15 Mar 2025/,
  );
  expect(screen.getByRole('button', { name: /Customer data erased/ })).toHaveTextContent(
    /SN100002.*Production date unknown/,
  );
});

it('opens the warranty extension of an affected serial', async () => {
  const { id } = addWarranty();
  await openNotice({ items: [createAffectedSerial({ warrantyId: id })] });

  await pressButton(/SN100001/);

  expect(await screen.findByText('Sent by e-mail')).toBeOnTheScreen();
});

it('names the serials that a correction has excluded', async () => {
  await openNotice({ unaffectedSerials: ['SN100001', 'SN100002'] });

  expect(await screen.findByText(/^No recorded installation of yours/)).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /No longer affected/ })).toHaveTextContent(
    /SN100001, SN100002/,
  );
});

it('shows a withdrawn notice with the reason instead of the affected count', async () => {
  await openNotice({
    items: [createAffectedSerial()],
    withdrawnAt: '2026-03-02T12:00:00.000Z',
    withdrawalReason: 'The batch was never shipped.',
  });

  expect(await screen.findByText('The batch was never shipped.')).toBeOnTheScreen();
  expect(screen.queryByText(/of your installations/)).toBeNull();
});

it('loads the notice again after a server error', async () => {
  fakeApi.refuseNextRequest('GET /safety-notices/{id}/affected-serials', 503, {
    code: 'SERVICE_UNAVAILABLE',
  });
  await openNotice();

  await pressButton('Retry');

  expect(await screen.findByText('Replace the cartridge.')).toBeOnTheScreen();
});
