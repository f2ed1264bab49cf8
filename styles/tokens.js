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

/** A wash of a six-digit colour, pale unless an `opacity` is given. */
export const tint = (color, opacity = 0.12) =>
  `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const radius = { card: 12, control: 8, pill: 22 };

export const TARGET = 44;

/** How far text grows in a bar that never scrolls, so that the page keeps its room. */
export const BAR_TEXT_SCALE = 1.3;
