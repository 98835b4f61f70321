/** Thrown by a route handler to answer with an API error. */
export class FakeApiError extends Error {
  constructor(status, body) {
    super(body.code);
    this.status = status;
    this.body = { message: body.code, ...body };
  }
}
