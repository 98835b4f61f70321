import { registerRootComponent } from 'expo';
import { ControlPanel } from './src/ControlPanel';
import { PhoneApp } from './src/PhoneApp';

// The app runs in an iframe at `?phone`, so that its window and dialogs have a phone's size.
registerRootComponent(window.location.search === '?phone' ? PhoneApp : ControlPanel);
