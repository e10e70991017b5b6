/**
 * Resolves at the first SIGINT or SIGTERM. Later ones are ignored, since one Ctrl-C under npm
 * arrives twice and the second would cut the closing short.
 */
export const stopSignal = () =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
