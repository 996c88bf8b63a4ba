export const mapColors = {
  sea: '#D9E7EE',
  land: '#F8F5F0',
  town: '#EEE4D6',
  coast: '#B9AAA1',
  grid: 'rgba(109, 76, 65, 0.12)',
  name: '#6D5A52',
} as const;

export const FLOATING_SHADOW = '0 1px 4px rgba(26, 26, 26, 0.25)';
