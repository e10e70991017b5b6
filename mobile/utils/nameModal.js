/** A ref that names the browser dialog around it, for libraries that open one with no label. */
export const nameModal = (label) => (node) => {
  node?.closest?.('[aria-modal]')?.setAttribute('aria-label', label);
};
