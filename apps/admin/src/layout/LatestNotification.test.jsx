import { screen } from '@testing-library/react';
import { useNotify } from 'react-admin';
import { expect, it } from 'vitest';
import { clickText, renderPage } from '../../test/renderPage';

function NotifyButton() {
  const showNotification = useNotify();

  // A second click would itself close the first message.
  function showMessages() {
    showNotification('First message', { type: 'error' });
    showNotification('Second message', { type: 'success' });
  }

  return <button onClick={showMessages}>Notify</button>;
}

it('replaces a message with a newer one at once', async () => {
  renderPage([{ name: 'page', list: NotifyButton }], '/page');

  await clickText('Notify');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Second message$/);
});
