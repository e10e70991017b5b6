const grainFor = (most) => {
  if (most > 1000) return 100;
  return most > 120 ? 10 : 2;
};

/** Three whole, evenly spaced ticks that span the values, and each value's place from 0 to 1. */
export const chartScale = (values) => {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const grain = grainFor(most);
  const low = Math.max(0, Math.floor((least - 1) / grain) * grain);
  const high = Math.ceil((most + 1) / grain) * grain;
  return { ticks: [low, (low + high) / 2, high], shareOf: (value) => (value - low) / (high - low) };
};
