export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { field: 14, tile: 20, card: 24, large: 28, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const target = { staff: 44, student: 64, extraLarge: 88 } as const;

export const shadow = { soft: { boxShadow: '0 3px 8px rgba(6, 27, 51, 0.10)' } } as const;
