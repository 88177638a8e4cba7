export const spacing = {
  tiny: 4,
  small: 8,
  gap: 12,
  gutter: 16,
  bottomSheetGutter: 20,
  section: 24,
};

export const radius = {
  badge: 8,
  input: 12,
  button: 14,
  card: 16,
  largeCard: 20,
  bottomSheet: 30,
  pill: 999,
};

export const size = {
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 48,
};

export const shadow = {
  bar: '0 -4px 12px rgba(2, 6, 23, 0.1)',
  floating: '0 6px 20px rgba(2, 6, 23, 0.28)',
};

export const opacity = {
  pressed: 0.65,
  disabled: 0.45,
};

export const TRANSITION_DURATION_MS = 220;
