import { App } from '@fitterly/mobile/App';
import { i18n } from '@fitterly/mobile/src/i18n/i18n';
import { useEffect, useState } from 'react';
import { createBrowserDevice } from './browserDevice';
import { signInWithMailedCode } from './signInWithMailedCode';

/** The app on a fake device. The control panel and Playwright drive it through `window.phone`. */
export function PhoneApp() {
  const [device, setDevice] = useState(null);

  useEffect(() => {
    createBrowserDevice().then((browserDevice) => {
      window.phone = {
        ...browserDevice.controls,
        signInWithMailedCode,
        setLanguage: (language) => i18n.changeLanguage(language),
      };
      setDevice(browserDevice);
    });
  }, []);

  return device && <App device={device} />;
}
