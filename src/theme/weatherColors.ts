/** The colours of the weather icons, which read on both themes' surfaces. */
export const WEATHER_COLORS = {
  sun: '#F59E0B',
  moon: '#818CF8',
  cloud: '#8593A8',
  rain: '#4A94F8',
  snow: '#22A7D9',
  thunder: '#A065F5',
};
