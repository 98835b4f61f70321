import { useRef, useState } from 'react';
import {
  BARCODE_PAGE_FILE_NAME,
  SAMPLE_LABELS,
  SAMPLE_SERIALS,
} from '../../seed/catalog/sampleCodes';
import { TEST_LOGINS } from '../../seed/testLogins';
import { loadDeviceState } from './browserDevice';
import './ControlPanel.css';

export function ControlPanel() {
  const frame = useRef(null);
  const [initialState] = useState(loadDeviceState);
  const [message, setMessage] = useState('');

  async function controlPhone(runAction) {
    setMessage('');
    try {
      await runAction(frame.current.contentWindow.phone);
    } catch (error) {
      setMessage(error.message);
    }
  }

  function showLabel(codes) {
    return controlPhone((phone) => {
      if (!phone.isCameraActive()) {
        throw new Error('The camera is off. Open the Scan tab first.');
      }
      return phone.showLabel(codes);
    });
  }

  return (
    <main className="preview">
      <iframe ref={frame} title="Phone" src="?phone" />
      <aside>
        <h1>Fitterly preview</h1>
        <p role="alert">{message}</p>
        <section>
          <h2>Sign in as</h2>
          {Object.values(TEST_LOGINS).map(({ email, description }) => (
            <button
              key={email}
              title={email}
              onClick={() => controlPhone((phone) => phone.signInWithMailedCode(email))}
            >
              {description}
            </button>
          ))}
        </section>
        <section>
          <h2>Point the camera at</h2>
          {SAMPLE_LABELS.map(({ barcodes, description }) => {
            const codes = barcodes.map(({ code }) => code);
            return (
              <button key={description} title={codes.join('\n')} onClick={() => showLabel(codes)}>
                {description}
              </button>
            );
          })}
          <form action={(formData) => showLabel([formData.get('code')])}>
            <input name="code" aria-label="Other barcode" placeholder="Other barcode" required />
            <button>Scan</button>
          </form>
          <a href={BARCODE_PAGE_FILE_NAME} target="_blank" rel="noreferrer">
            Show these barcodes for a real phone
          </a>
        </section>
        <section className="serials">
          <h2>Sample serials</h2>
          {SAMPLE_SERIALS.map((serial) => (
            <code key={serial}>{serial}</code>
          ))}
        </section>
        <section>
          <h2>Device</h2>
          <label>
            <input
              type="checkbox"
              defaultChecked={initialState.isAirplaneMode}
              onChange={({ target }) =>
                controlPhone((phone) => phone.setAirplaneMode(target.checked))
              }
            />
            Airplane mode
          </label>
          <label>
            <input
              type="checkbox"
              defaultChecked={initialState.cameraPermission === 'denied'}
              onChange={({ target }) =>
                controlPhone((phone) => {
                  phone.setCameraPermission(target.checked ? 'denied' : 'granted');
                  // A phone also restarts the app when a permission changes.
                  frame.current.contentWindow.location.reload();
                })
              }
            />
            Deny the camera
          </label>
        </section>
      </aside>
    </main>
  );
}
