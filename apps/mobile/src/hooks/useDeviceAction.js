import { useState } from 'react';

/** Runs a call to the dialer, browser or share sheet, which a device can lack, and keeps its error. */
export function useDeviceAction(action) {
  const [error, setError] = useState(null);

  async function runAction(...actionArguments) {
    setError(null);
    await action(...actionArguments).catch(setError);
  }

  return { runAction, error };
}
