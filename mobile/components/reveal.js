import { createContext, use, useEffect, useRef } from 'react';
import { space } from '../constants/theme';

export const RevealContext = createContext(null);

const spanOf = (view) =>
  new Promise((resolve) => {
    view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });

/**
 * Lets a scroll view bring one of its parts into sight. `frameRef` goes on a view around it, and
 * `topRef` on one at the very top of its content.
 */
export const useRevealingScroll = (coveredAtBottom) => {
  const frameRef = useRef(null);
  const scrollRef = useRef(null);
  const topRef = useRef(null);
  const isRevealing = useRef(false);

  const scrollTo = async (view, spaceAbove) => {
    const [part, frame, content] = await Promise.all(
      [view, frameRef.current, topRef.current].map(spanOf),
    );
    // A page that is not showing has no size.
    if (frame.bottom === frame.top) return;
    const overTop = part.top - spaceAbove - frame.top;
    const underBottom = part.bottom + space.l - (frame.bottom - coveredAtBottom);
    const shift = Math.max(underBottom, Math.min(overTop, 0));
    if (shift !== 0) scrollRef.current?.scrollTo({ y: frame.top - content.top + shift });
  };

  // Of several problems found at once, the first on the page is the one to show.
  const reveal = (view, spaceAbove) => {
    if (isRevealing.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => {
      isRevealing.current = false;
      scrollTo(view, spaceAbove);
    });
  };

  return { frameRef, scrollRef, topRef, reveal };
};

/** A ref for a view that scrolls into sight each time `reason` is truthy and new. */
export const useReveal = (reason, spaceAbove = space.l) => {
  const reveal = use(RevealContext);
  const ref = useRef(null);
  useEffect(() => {
    if (reason) reveal?.(ref.current, spaceAbove);
  }, [reason, reveal, spaceAbove]);
  return ref;
};
