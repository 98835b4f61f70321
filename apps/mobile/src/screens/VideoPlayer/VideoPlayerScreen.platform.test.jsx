import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { testDevice } from '../../../test/testDevice';
import '../../i18n/i18n';
import { DeviceProvider } from '../../providers/DeviceProvider';
import { VideoPlayerScreen } from './VideoPlayerScreen';

it('plays WebM on Android, and says on iOS that it cannot', () => {
  render(
    <DeviceProvider device={testDevice}>
      <QueryClientProvider client={new QueryClient()}>
        <NavigationContainer>
          <VideoPlayerScreen route={{ params: { url: '/files/a.WebM', title: 'Fitting' } }} />
        </NavigationContainer>
      </QueryClientProvider>
    </DeviceProvider>,
  );

  expect(screen.queryAllByLabelText('Fitting')).toHaveLength(
    Platform.select({ ios: 0, android: 1 }),
  );
  expect(screen.queryAllByText(/WebM/)).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});
