import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';
import { testServer } from './test-server.js';

const BODY_STARTS = {
  json: ['application/json', '{"text":"'],
  form: [
    'multipart/form-data; boundary=boundary',
    '--boundary\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\nFirst bytes',
  ],
};

/**
 * Sends the start of a ticket's body, as `json` or as a `form`, and resolves with the open socket
 * once `application` has received it.
 */
export async function startUnfinishedTicket(user, bodyType, application = testServer.application) {
  const [contentType, bodyStart] = BODY_STARTS[bodyType];
  const server = application.getHttpServer();
  const socket = connect(server.address().port, '127.0.0.1').resume();
  onTestFinished(() => socket.destroy());
  socket.write(
    [
      'POST /tickets HTTP/1.1',
      'Host: 127.0.0.1',
      `Authorization: Bearer ${user.token}`,
      `Content-Type: ${contentType}`,
      'Content-Length: 1000000',
      '',
      bodyStart,
    ].join('\r\n'),
  );
  await once(server, 'request');
  return socket;
}
