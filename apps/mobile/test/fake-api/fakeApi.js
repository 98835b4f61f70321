import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { testDevice } from '../testDevice';
import { clearCollections } from './collections';
import { matchOperation, validateRequest, validateResponse } from './contract';
import { FakeApiError } from './FakeApiError';
import { findUserByAuthorization } from './routes/auth';

// Each file exports `handlers`, which maps a route to `({user, params, query, body}) => response`.
const ROUTES_DIRECTORY = path.join(__dirname, 'routes');
const handlers = Object.assign(
  {},
  ...readdirSync(ROUTES_DIRECTORY).map(
    (fileName) => require(path.join(ROUTES_DIRECTORY, fileName)).handlers,
  ),
);

function sendResponse(response, status, body) {
  const content = Buffer.isBuffer(body) ? body : (JSON.stringify(body) ?? '');
  const etag = `"${hash('sha1', content)}"`;
  const isUnchanged = response.req.headers['if-none-match'] === etag;
  response.writeHead(isUnchanged ? 304 : status, { etag }).end(isUnchanged ? '' : content);
}

/** An HTTP server that answers the API's routes from memory, and can delay, drop or refuse. */
class FakeApi {
  requests = [];
  faults = [];
  resultsByIdempotencyKey = new Map();

  /** Returns the server's URL. */
  async startServer() {
    this.server = http.createServer((request, response) => this.handleRequest(request, response));
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  stopServer() {
    this.server.close();
    this.server.closeAllConnections();
  }

  resetState() {
    this.server.closeAllConnections();
    this.requests = [];
    this.faults = [];
    clearCollections();
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  /** Answers the next request to `route` with an error, without running its handler. */
  refuseNextRequest(route, status, body) {
    this.faults.push({ route, error: new FakeApiError(status, body) });
  }

  /** Runs the handler for the next request to `route`, then closes the connection unanswered. */
  dropNextResponse(route) {
    this.interceptNextResponse(route, ({ response }) => response.destroy());
  }

  /** Withholds the next response of `route` until the returned function is called. */
  delayNextResponse(route) {
    let releaseResponse;
    const release = new Promise((resolve) => {
      releaseResponse = resolve;
    });
    this.interceptNextResponse(route, ({ response, status, body }) =>
      release.then(() => sendResponse(response, status, body)),
    );
    return releaseResponse;
  }

  /** Lets `writeResponse({response, status, body})` answer the next request to `route`. */
  interceptNextResponse(route, writeResponse) {
    this.faults.push({ route, writeResponse });
  }

  takeFault(route) {
    const index = this.faults.findIndex((fault) => fault.route === route);
    return index === -1 ? {} : this.faults.splice(index, 1)[0];
  }

  async handleRequest(request, response) {
    const chunks = await request.toArray().catch(() => null);
    if (!chunks || testDevice.controls.isAirplaneMode()) {
      response.destroy();
      return;
    }

    const url = new URL(request.url, 'http://127.0.0.1');
    const operation = matchOperation(request.method, url.pathname);
    const parsedRequest = {
      route: operation.route,
      params: operation.params,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: JSON.parse(Buffer.concat(chunks).toString() || 'null'),
      user: findUserByAuthorization(request.headers.authorization),
    };
    if (request.headers.authorization && !parsedRequest.user) {
      // A request of the previous test's user that was still in flight.
      response.destroy();
      return;
    }
    validateRequest(operation, parsedRequest);
    this.requests.push(parsedRequest);
    this.answerRequest(operation, parsedRequest, response);
  }

  /** A repeated `Idempotency-Key` gets the first result, without running the handler again. */
  runHandler(request) {
    if (!handlers[request.route]) {
      throw new Error(`The fake API has no handler for ${request.route}`);
    }
    const key = request.headers['idempotency-key'];
    const result = this.resultsByIdempotencyKey.get(key) ?? handlers[request.route](request);
    if (key) {
      this.resultsByIdempotencyKey.set(key, result);
    }
    return result;
  }

  answerRequest(operation, parsedRequest, response) {
    const { route, status } = operation;
    const fault = this.takeFault(route);
    try {
      if (fault.error) {
        throw fault.error;
      }
      const body = this.runHandler(parsedRequest);
      validateResponse(operation, body);
      if (fault.writeResponse) {
        fault.writeResponse({ response, status, body });
      } else {
        sendResponse(response, status, body);
      }
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      sendResponse(response, error.status, error.body);
    }
  }
}

export const fakeApi = new FakeApi();
