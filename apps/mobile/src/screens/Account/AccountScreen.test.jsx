import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, setAirplaneMode } from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';

it('calls service without data after a restart', async () => {
  await renderApp();
  await pressTab('Account');
  await screen.findByText('Call service');
  await setAirplaneMode(true);
  await restartApp();

  await pressTab('Account');
  await pressButton(/^Call service/);

  expect(testDevice.controls.listEvents('openUrl')).toMatchObject([{ url: 'tel:+493023125000' }]);
});

it('explains that a device without a dialer cannot call', async () => {
  testDevice.linking.openUrl = () => Promise.reject(new Error('No handler for scheme tel'));
  await renderApp();
  await pressTab('Account');

  await pressButton(/^Call service/);

  expect(await screen.findByText(/^This device cannot make calls/)).toBeOnTheScreen();
});
