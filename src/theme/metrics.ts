export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const RADII = { icon: 12, input: 16, card: 24, sheet: 32, full: 999 };

export const MIN_TOUCH_SIZE = 48;

/** The width of the content column on a tablet. */
export const MAX_CONTENT_WIDTH = 600;

export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.25)';

/** The hitSlop that enlarges a control of the given size to MIN_TOUCH_SIZE. */
export function getHitSlop(size: number): number {
  return Math.max(MIN_TOUCH_SIZE - size, 0) / 2;
}
