/**
 * Returns `get`, `post`, `put`, `patch` and `delete`, which take a path and a JSON or FormData
 * body. They resolve to the response body, and reject with an error that has `status` and `body`.
 */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const responseBody = response.status === 204 ? null : await response.json();
    if (!response.ok) {
      const error = new Error(
        `${method} ${path} returned ${response.status}: ${responseBody.message}`,
      );
      throw Object.assign(error, { status: response.status, body: responseBody });
    }
    return responseBody;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** `fields` holds strings and `File` objects. An array repeats its field. */
export function createFormData(fields) {
  const formData = new FormData();
  for (const [fieldName, values] of Object.entries(fields)) {
    [values].flat().forEach((value) => formData.append(fieldName, value));
  }
  return formData;
}
