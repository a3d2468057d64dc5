export const colors = {
  background: '#F4F7F4',
  card: '#FFFFFF',
  border: '#E4EAE6',
  borderStrong: '#D3DDD8',
  /** Outline of an input or an off switch: 3:1 against a card. */
  controlOutline: '#84918F',
  text: '#111827',
  textSecondary: '#5B6670',
  textOnAccent: '#FFFFFF',
  accent: '#14746F',
  accentTint: '#DFF2EF',
  accentTintLight: '#EEF9F7',
  accentBar: '#2FA8A1',
  accentBorder: '#96D3D0',
  scrim: 'rgba(11, 27, 30, 0.5)',
  /** Side B of a comparison on a light surface. On the panel it is `traceColors.reference`. */
  comparison: '#6D3FC0',
} as const;

export const gradients = {
  accent: ['#17827E', '#0E5C5A'],
  backdrop: ['#FAFFFE', '#C9EBE6'],
} as const;

export const shadows = {
  card: '0 2px 8px rgba(11, 27, 30, 0.04)',
  floating: '0 6px 20px rgba(11, 27, 30, 0.22)',
} as const;

export const toneColors = {
  success: { text: '#23682A', fill: '#E6F3E3' },
  warning: { text: '#7A3A0B', fill: '#FEF3C7' },
  error: { text: '#A31818', fill: '#FEE2E2' },
  neutral: { text: '#47525B', fill: '#F1F4F2' },
  accent: { text: '#0E5C5A', fill: colors.accentTint },
} as const;

export type Tone = keyof typeof toneColors;

export const panelColors = {
  background: '#0B1B1E',
  raised: '#12282C',
  selected: '#1F3D41',
  grid: '#1B3236',
  zeroLine: '#3A5559',
  label: '#93ACAE',
  text: '#F2F7F7',
} as const;

export const traceColors = {
  pressure: '#F5C451',
  flow: '#5FD8A4',
  volume: '#6CB8FF',
  reference: '#C9A8FF',
  effort: '#F59BD0',
  ecg: '#5BE37D',
  arterial: '#FF7A7A',
  pleth: '#58D5F0',
  co2: '#F2F0E6',
  alveolar: '#F2F7F7',
  limit: '#C96565',
} as const;

export const alarmColors = {
  high: { text: '#FFFFFF', fill: '#C62828' },
  medium: { text: '#111827', fill: '#F5C451' },
} as const;
