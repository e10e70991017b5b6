const NO_BREAK_SPACE = '\u00a0';

// "45 kg", "Q1 2027" and "Mar 19, 2027"
const ONE_PIECE =
  /\d (?:kg|lb|m|ml|fl oz|h|min|reps?|AM|PM)\b|\bQ[1-4] \d{4}|\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d+(?:, \d{4})?/g;

/** Keeps a date, or a figure and its unit, from breaking across lines. */
export const unbroken = (text) =>
  text.replace(ONE_PIECE, (piece) => piece.replaceAll(' ', NO_BREAK_SPACE));
