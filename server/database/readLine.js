import { PreparingClient } from './preparingClient.js';

// Reads are short, so this long a silence means a dead connection. pg then closes it.
const SILENCE_MS = 10_000;

/**
 * One pipelined connection that all requests read through. The reads of one turn of the event loop
 * leave in a single packet, since sending a packet costs more than a lookup does. Each is still a
 * statement of its own, and sees all that was committed before it.
 */
export const createReadLine = (settings) => {
  let line = null;

  const open = () => {
    const client = new PreparingClient({ ...settings, pipeline: true, query_timeout: SILENCE_MS });
    const opened = client.connect().then(() => client);
    const forget = () => {
      if (line === opened) line = null;
    };
    client.on('error', forget).on('end', forget);
    opened.catch(forget);
    return opened;
  };

  return {
    query: async (text, values) => {
      const client = await (line ??= open());
      const { stream } = client.connection;
      if (!stream.writableCorked) {
        stream.cork();
        setImmediate(() => stream.uncork());
      }
      return client.query(text, values);
    },
    end: () =>
      line?.then(
        (client) => client.end(),
        () => {},
      ),
  };
};
