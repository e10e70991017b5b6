export const instant = (ms) => new Date(ms).toISOString();

// Building a formatter costs far more than using one.
const formatters = new Map();

/** The date on a gym's wall calendar at that moment. */
export const dayInZone = (ms, timeZone) => {
  if (!formatters.has(timeZone)) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...fields }));
  }
  const [month, day, year] = formatters.get(timeZone).format(ms).split('/');
  return `${year}-${month}-${day}`;
};
