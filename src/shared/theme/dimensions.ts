export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, panel: 18, hero: 26, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const MOTION_DURATION_MS = 200;

/** Horizontal margin of list and reading screens. */
export const SCREEN_PADDING = 20;

/** Widths beyond which a surface stops growing, on a tablet or in landscape. */
export const maxWidths = { content: 680, sheet: 560, dialog: 400 } as const;
