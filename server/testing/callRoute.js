const encoded = (value) => encodeURIComponent(String(value).toWellFormed());

/** Calls a route by its pattern, such as `/scores/:id`, through a caller's `send`. */
export const callRoute = (caller, { method, url }, { params, query, body } = {}) => {
  const path = url.replace(/:(\w+)/g, (_, name) => encoded(params[name]));
  return caller.send(method, query ? `${path}?${new URLSearchParams(query)}` : path, body);
};
