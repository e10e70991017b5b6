/** Runs in the page. Lists text that is cut off by a box or by the screen's edge, or spills from its own. */
export const findClippedText = () => {
  const SLACK = 1.5;
  const faults = [];

  const clippingBoxOf = (element) => {
    for (let box = element; box; box = box.parentElement) {
      const { overflowX } = getComputedStyle(box);
      // What scrolls sideways can be reached.
      if (overflowX === 'auto' || overflowX === 'scroll') return null;
      if (overflowX === 'hidden') return box;
    }
    return document.documentElement;
  };

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!/\w/.test(node.data) || !element.checkVisibility({ visibilityProperty: true })) continue;
    // Word by word, since the space at which a line wraps hangs past its box.
    const words = [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    const boxes = [
      clippingBoxOf(element),
      element.closest('button, [role=radio], [role=tab], [role=group]'),
    ];
    const isOutside = (box) => {
      const { left, right } = box.getBoundingClientRect();
      return words.some(
        (word) => word.width > 0 && (word.left < left - SLACK || word.right > right + SLACK),
      );
    };
    if (boxes.filter(Boolean).some(isOutside)) faults.push(node.data);
  }

  for (const input of document.querySelectorAll('input:not([role=switch]), textarea')) {
    const isTooLow = input.clientHeight < parseFloat(getComputedStyle(input).fontSize);
    const isNumberCut =
      /numeric|decimal/.test(input.inputMode) && input.scrollWidth > input.clientWidth + SLACK;
    const isOffScreen = input.getBoundingClientRect().right > innerWidth;
    if (input.checkVisibility() && (isTooLow || isNumberCut || isOffScreen))
      faults.push(`field ${input.ariaLabel}`);
  }
  return faults;
};
