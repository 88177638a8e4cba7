export const spacing = {
  tiny: 4,
  small: 8,
  tightGap: 10,
  gap: 12,
  card: 14,
  gutter: 16,
  bottomSheetGutter: 20,
  section: 24,
};

export const radius = {
  badge: 9,
  input: 14,
  button: 16,
  card: 20,
  page: 24,
  bottomSheet: 30,
  pill: 999,
};

export const size = {
  touchTarget: 44,
  input: 48,
  compactInput: 38,
  button: 52,
  /** How far a screen's page extends over the bottom of its header. */
  pageOverlap: 20,
};

export const shadow = {
  /** Does not extend above its view, so it also suits a card's last list cell. */
  card: '0 3px 5px -2px rgba(15, 23, 42, 0.1)',
  floating: '0 6px 20px rgba(2, 6, 23, 0.28)',
};

export const opacity = {
  pressed: 0.65,
  disabled: 0.45,
};

export const TRANSITION_DURATION_MS = 220;
