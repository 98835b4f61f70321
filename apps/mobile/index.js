import { registerRootComponent } from 'expo';
import { App } from './App';
import { nativeDevice } from './src/device/nativeDevice';

function NativeApp() {
  return <App device={nativeDevice} />;
}

registerRootComponent(NativeApp);
