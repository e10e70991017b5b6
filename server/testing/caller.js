const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Calls a server in process: `get(url)`, `post(url, body)` and so on give `{ status, body }`. */
export const callerOf = (app, { token, remoteAddress } = {}) => {
  const sendRaw = async (method, url, payload, headers) => {
    const answer = await app.inject({
      method,
      url,
      payload,
      remoteAddress,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return {
      status: answer.statusCode,
      headers: answer.headers,
      text: answer.body,
      body: answer.body && /json/.test(answer.headers['content-type']) ? answer.json() : {},
    };
  };
  const send = (method, url, body, headers) => sendRaw(method, url, JSON.stringify(body), headers);
  const shorthands = METHODS.map((method) => [method, (...rest) => send(method, ...rest)]);
  return { send, sendRaw, ...Object.fromEntries(shorthands) };
};
