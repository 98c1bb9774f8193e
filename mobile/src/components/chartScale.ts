export interface ChartScale {
  low: number;
  high: number;
}

/** Round bounds that hold every value and have a round number midway, for three labelled lines. */
export function chartScale(values: readonly number[], fromZero: boolean): ChartScale {
  const most = Math.max(...values, 0);
  const least = fromZero ? 0 : Math.min(...values, most);
  for (let power = 1; ; power *= 10) {
    for (const step of [1, 2, 3, 4, 5, 6, 8].map((digit) => digit * power)) {
      const low = Math.floor(least / power) * power;
      if (low + 2 * step >= most) return { low, high: low + 2 * step };
    }
  }
}
