/** A 4 dp scale. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const cornerRadius = {
  thumbnail: 8,
  control: 12,
  card: 16,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 48;
