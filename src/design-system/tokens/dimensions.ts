export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 18,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;
export type SpacingToken = keyof typeof spacing;

export const radii = { tile: 14, input: 16, card: 24, featureCard: 28, round: 999 } as const;

export const sizes = { button: 54, input: 50, touchTarget: 44, maxContentWidth: 680 } as const;
