const CHANNEL_SHIFTS = [16, 8, 0];

/** Blends two `#RRGGBB` colours. A `fraction` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const fromRgb = parseInt(from.slice(1), 16);
  const toRgb = parseInt(to.slice(1), 16);
  let mixedRgb = 0;
  for (const shift of CHANNEL_SHIFTS) {
    const fromChannel = (fromRgb >> shift) & 0xff;
    const toChannel = (toRgb >> shift) & 0xff;
    mixedRgb |= Math.round(fromChannel + (toChannel - fromChannel) * fraction) << shift;
  }
  return `#${mixedRgb.toString(16).padStart(6, '0')}`;
}
