/** The timeline's sky and sea follow the sun, not the theme. */
export const SEASCAPE_COLORS = {
  star: '#FFFFFF',
  moon: '#F6EFD9',
  moonShadow: '#3A456699',
  moonHalo: '#F6EFD91F',
  moonArc: '#C3CBE0A6',
  lightCloud: '#FFFFFF',
  heavyCloud: '#77828F',
  nightCloud: '#222B42',
  seaTop: '#1B8799',
  seaBottom: '#0A3A49',
  seaLine: '#B5E8F2',
  pill: '#08202CD9',
  pillText: '#FFFFFF',
  highlight: '#FFFFFF',
  highlightBand: '#FFFFFF29',
  highlightText: '#0A3540',
};

/** The sky's colour overhead and at the horizon, in ascending order of the sun's altitude. */
export const SKY_COLORS = [
  { altitudeDeg: -18, top: '#070E28', bottom: '#14224A' },
  { altitudeDeg: -11, top: '#0F173D', bottom: '#2B2F63' },
  { altitudeDeg: -6, top: '#262C66', bottom: '#80568A' },
  { altitudeDeg: -1, top: '#4A5F9F', bottom: '#F0955A' },
  { altitudeDeg: 4, top: '#5590D2', bottom: '#F7D9A8' },
  { altitudeDeg: 12, top: '#4F9FE6', bottom: '#D6EDF9' },
] as const;
