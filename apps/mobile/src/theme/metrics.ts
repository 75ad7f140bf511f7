export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** Primary surfaces (buttons, fields, panels) are square; only rows and pills are rounded. */
export const radius = { tile: 8, card: 12, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const ACCENT_GLOW = "0 6px 24px rgba(231, 0, 0, 0.35)";
