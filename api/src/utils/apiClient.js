/** Calls the API as a program would. `send` gives the whole answer; the other methods give its data and throw on a refusal. */
export const apiClient = (url, token) => {
  const send = async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answer = response.headers.get('content-type')?.startsWith('application/json') ? JSON.parse(bytes) : {};
    return { ...answer, status: response.status, headers: response.headers, bytes };
  };
  const dataOf = (method) => async (path, body) => {
    const { status, data, error } = await send(method, path, body);
    if (status >= 400) throw new Error(`${method} ${path} answered ${status}: ${error?.message}`);
    return data;
  };
  return { token, send, get: dataOf('GET'), post: dataOf('POST'), put: dataOf('PUT'), patch: dataOf('PATCH'), delete: dataOf('DELETE') };
};
