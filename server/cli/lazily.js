/** A command's code is loaded when it runs, so that `serve` never holds the stand-in. */
export const from =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);
