export const fonts = { regular: 'Lexend-Regular', bold: 'Lexend-Bold' } as const;

export const text = {
    display: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46 },
    headline: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 35 },
    title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
    heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
    label: {
        fontFamily: fonts.bold,
        fontSize: 13,
        lineHeight: 18,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
} as const;
