import { fireEvent, render, screen } from '@testing-library/react-native';
import { setAirplaneMode } from '../../../../test/interactions';
import { testDevice } from '../../../../test/testDevice';
import { DeviceProvider } from '../../../providers/DeviceProvider';
import { Thumbnail } from './Thumbnail';

it('loads a failed picture again when the connection returns', async () => {
  render(
    <DeviceProvider device={testDevice}>
      <Thumbnail url="/files/valve.jpg" label="Valve" />
    </DeviceProvider>,
  );
  await setAirplaneMode(true);
  fireEvent(screen.getByLabelText('Valve'), 'error');
  expect(screen.queryByLabelText('Valve')).not.toBeOnTheScreen();

  await setAirplaneMode(false);

  expect(screen.getByLabelText('Valve')).toBeOnTheScreen();
});
