export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;

export const radius = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999} as const;

/** A family for each weight, since Android picks no weight within a bundled family. */
export const font = {
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const textSize = {
  tiny: 11,
  small: 14,
  body: 16,
  large: 18,
  title: 22,
  display: 28,
} as const;

export const opacity = {pressed: 0.86, disabled: 0.5} as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const HEADER_HEIGHT = 56;
export const PAGE_WIDTH = 1100;
