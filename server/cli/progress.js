import { withCommas } from '#rules';

const EVERY_MS = 1000;

/**
 * Gives `report(done, total)`, which prints "LABEL: 1,200 of 5,000 (24%)" to standard error: at
 * the first call, then at most once a second, and at the end. Standard output stays the result's.
 */
export const progress = (label) => {
  let printedAt = -Infinity;
  return (done, total) => {
    if (done < total && performance.now() - printedAt < EVERY_MS) return;
    printedAt = performance.now();
    const percent = total > 0 ? Math.floor((100 * done) / total) : 100;
    console.error(`${label}: ${withCommas(done)} of ${withCommas(total)} (${percent}%)`);
  };
};
