const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Calls a server in process: `get(url)`, `post(url, body)` and so on give `{ status, body }`. */
export const callerOf = (app, { token, remoteAddress } = {}) => {
  const send = async (method, url, payload, headers) => {
    const answer = await app.inject({
      method,
      url,
      payload,
      remoteAddress,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    return {
      status: answer.statusCode,
      headers: answer.headers,
      body: answer.body ? answer.json() : {},
    };
  };
  const shorthands = METHODS.map((method) => [method, (...rest) => send(method, ...rest)]);
  return { send, ...Object.fromEntries(shorthands) };
};
