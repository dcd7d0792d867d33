/** A sun rising inside broadcast waves, in a 100-unit square. The app icons use the same shapes. */
export const LOGO_SHAPES = {
  sun: 'M33 66a17 17 0 0 1 34 0z',
  innerWave: 'M24.5 60a26.2 26.2 0 0 1 51 0',
  outerWave: 'M15.5 55a36.2 36.2 0 0 1 69 0',
  horizon: 'M19 74h62',
  strokeWidth: 4.5,
  outerWaveOpacity: 0.6,
};
