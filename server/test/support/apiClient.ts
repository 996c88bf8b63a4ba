/** A client's methods, each made by `call` from its HTTP method. */
export const verbsOf = (call) => ({
  get: call('GET'),
  post: call('POST'),
  put: call('PUT'),
  patch: call('PATCH'),
  delete: call('DELETE'),
});

/** Calls the API at `url`. Each method gives `{ status, body }`. */
export function apiClient(url, token) {
  const call = (method) => async (path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  };
  return { token, ...verbsOf(call) };
}
