import http from 'node:http';

/** The part of XMLHttpRequest that axios uses, over node:http, since jest-expo provides none. */
export class NodeXMLHttpRequest {
  headers = {};
  status = 0;
  onloadend = null;
  uploadListeners = new Map();
  upload = {
    addEventListener: (type, listener) => this.uploadListeners.set(type, listener),
    removeEventListener: (type) => this.uploadListeners.delete(type),
  };

  open(method, url) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return Object.entries({ 'content-type': 'application/json', ...this.responseHeaders })
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  addEventListener() {}

  abort() {
    this.request.destroy();
  }

  async readResponse(response) {
    this.responseText = Buffer.concat(await response.toArray()).toString();
    this.responseHeaders = response.headers;
    this.status = response.statusCode;
    this.onloadend();
  }

  /** React Native's FormData is sent as the JSON of its parts, which a phone encodes natively. */
  send(body) {
    const { method, headers, timeout } = this;
    this.request = http.request(this.url, { method, headers, timeout, agent: false }, (response) =>
      this.readResponse(response).catch((error) => this.onerror(error)),
    );
    this.request.on('timeout', () => {
      this.ontimeout();
      this.abort();
    });
    this.request.on('finish', () =>
      this.uploadListeners.get('progress')?.({ lengthComputable: true, loaded: 1, total: 1 }),
    );
    this.request.on('error', (error) => this.onerror(error));
    this.request.end(body instanceof FormData ? JSON.stringify(body.getParts()) : body);
  }
}
