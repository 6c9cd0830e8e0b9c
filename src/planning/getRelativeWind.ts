type RelativeWind = 'headwind' | 'crosswind' | 'tailwind';

/** windDirectionDeg is where the wind comes from; headingDeg is where the traveller goes. */
export function getRelativeWind(windDirectionDeg: number, headingDeg: number): RelativeWind {
  const angleDeg = Math.abs(((windDirectionDeg - headingDeg + 540) % 360) - 180);
  if (angleDeg <= 45) {
    return 'headwind';
  }
  return angleDeg < 135 ? 'crosswind' : 'tailwind';
}
