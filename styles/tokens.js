import { fontFactor, textScale } from '../model/device/textScale';

export const colors = {
  page: '#F8F8F8',
  card: '#FFFFFF',
  line: '#E6E6E6',
  fieldLine: '#8C8C8C',
  well: '#F0F0F0',
  text: '#333333',
  muted: '#666666',
  active: '#2C3E50',
  action: '#0069D9',
  actionTint: '#EAF2FC',
  doubt: '#FDF0D0',
  danger: '#C23B2B',
  onDark: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.35)',
};

export const categoryColors = {
  meals: '#C2571A',
  water: '#1773B8',
  activity: '#2B7F45',
  sleep: '#5B54B8',
  mood: '#B23F78',
  energy: '#9A6B00',
  steps: '#12787A',
};

export const categoryIcons = {
  meals: 'restaurant',
  water: 'water',
  activity: 'bicycle',
  sleep: 'moon',
  mood: 'happy-outline',
  energy: 'flash-outline',
  steps: 'footsteps',
};

export const statusIcons = { open: 'ellipse-outline', done: 'checkmark-circle', rest: 'leaf' };

export const gradeColors = {
  A: { fill: '#1E7A46', ink: '#FFFFFF' },
  B: { fill: '#9CCB5B', ink: '#222222' },
  C: { fill: '#F4CB4B', ink: '#222222' },
  D: { fill: '#EE9A4D', ink: '#222222' },
  E: { fill: '#C23B2B', ink: '#FFFFFF' },
  unrated: { fill: '#E6E6E6', ink: '#333333' },
};

/** A pale wash of a six-digit colour. */
export const tint = (color) => `${color}1F`;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const radius = { card: 12, control: 8, pill: 22 };

export const TARGET = 44;

/** Room at the end of anything that scrolls, so that it clears the feedback button. */
export const SCROLL_CLEARANCE = 84;

/** Every font size goes through this. `maxScale` is for text in a box that cannot grow, with `maxFontSizeMultiplier`. */
export const fontSize = (points, maxScale = Infinity) => points * Math.min(fontFactor, maxScale);

/** Side-by-side layouts stack from here on. */
export const largeText = textScale > 1.3;
