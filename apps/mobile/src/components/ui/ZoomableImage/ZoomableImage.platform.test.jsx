import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { testDevice } from '../../../../test/testDevice';
import '../../../i18n/i18n';
import { DeviceProvider } from '../../../providers/DeviceProvider';
import { ZoomableImage } from './ZoomableImage';

it('keeps the full resolution, and on Android the guard against oversized bitmaps', () => {
  render(
    <DeviceProvider device={testDevice}>
      <ZoomableImage url="/files/drawing.png" label="Drawing" />
    </DeviceProvider>,
  );

  expect(screen.getByLabelText('Drawing').props).toMatchObject({
    contentFit: 'fill',
    allowDownscaling: Platform.select({ ios: false, android: true }),
  });
});
