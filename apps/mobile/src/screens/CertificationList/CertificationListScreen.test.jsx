import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openCertificationList } from '../../../test/certificationInteractions';
import {
  addCertifiedProductLine,
  addProductLine,
} from '../../../test/fake-api/routes/certifications';
import { pressButton, setAirplaneMode } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

it("lists each product line with the user's state", async () => {
  addProductLine({ productLine: 'Ceramics' });
  addCertifiedProductLine({ productLine: 'Mixers' });
  await renderApp();

  await openCertificationList();

  expect(await screen.findByRole('button', { name: /Ceramics/ })).toHaveTextContent(
    /Ready to apply/,
  );
  expect(screen.getByRole('button', { name: /Mixers/ })).toHaveTextContent(
    /Valid until 1 Mar 2029.*Certified/,
  );
});

it('shows the empty state without product lines', async () => {
  await renderApp();

  await openCertificationList();

  expect(await screen.findByText('No certifications on offer yet')).toBeOnTheScreen();
});

it('opens a listed certification offline after a restart', async () => {
  addCertifiedProductLine({ number: 100042 });
  await renderApp();
  await openCertificationList();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('fitterly.queryCache')).toContain('Showers'),
  );
  await setAirplaneMode(true);
  await restartApp();

  await openCertificationList();
  await pressButton(/Showers/);

  expect(await screen.findByText('100042')).toBeOnTheScreen();
});
