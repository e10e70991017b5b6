/** "1 day", "2 days" */
export const countText = (count, noun) => `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "2,000", the same in every locale. */
export const withCommas = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** Drops case, accents and outer spaces, so that "san jose" finds "San José". */
export const folded = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .trim();

/** A test that passes when every word of `query` stands somewhere in the given fields. */
export const searchFor = (query) => {
  const words = folded(query).split(/[\s,]+/);
  return (...fields) => {
    const text = folded(fields.join(' '));
    return words.every((word) => text.includes(word));
  };
};
