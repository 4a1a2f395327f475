export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 12, md: 16, button: 20, card: 24, lead: 28, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const MIN_TOUCH_SIZE = 44;

/** Content stays this narrow on a tablet or in a desktop browser. */
export const MAX_CONTENT_WIDTH = 560;
