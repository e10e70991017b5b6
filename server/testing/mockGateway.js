import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';

export const GATEWAY_PASSWORD = 'gateway-secret';

const answering = (status, body) => (response) => response.writeHead(status).end(body);

/** Statuses and bodies as Kannel 1.4.5 gives them, and the ways in which any server can fail. */
export const GATEWAY_REPLIES = {
  accepted: answering(202, '0: Accepted for delivery'),
  queued: answering(202, '3: Queued for later delivery'),
  unauthorized: answering(403, 'Authorization failed for sendsms'),
  hangs: () => {},
  stallsMidAnswer: (response) => response.writeHead(202).write('0: Acc'),
  drops: (response) => response.destroy(),
};

/** Records each `sendsms` query in `texts`, emits `text`, and answers with `reply(response)`. */
export const startMockGateway = async () => {
  const server = createServer((request, response) => {
    gateway.texts.push(Object.fromEntries(new URL(request.url, gateway.url).searchParams));
    gateway.emit('text', response);
    gateway.reply(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const login = `username=gym&password=${GATEWAY_PASSWORD}`;
  const gateway = Object.assign(new EventEmitter(), {
    url: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?${login}`,
    texts: [],
    reply: GATEWAY_REPLIES.accepted,
    codeSentTo: (phone) => /\d{6}/.exec(gateway.texts.findLast(({ to }) => to === phone).text)[0],
    close: () => server.close().closeAllConnections(),
  });
  return gateway;
};
