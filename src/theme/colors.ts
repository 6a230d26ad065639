export const colors = {
    deepGround: '#061B33',
    softGround: '#F7E7B4',
    summary: '#0B1D3A',
    card: '#FFFDF7',
    field: '#FFFFFF',
    dimmed: '#F3ECD2',
    scrim: 'rgba(6, 27, 51, 0.6)',

    cardBorder: '#EED58A',
    controlBorder: '#D4AF37',
    fieldBorder: '#8A7A4A',
    divider: '#E5E7EB',

    ink: '#061B33',
    quietInk: '#4B5563',
    labelInk: '#77530A',
    onDeep: '#FFFFFF',
    accent: '#F2C94C',

    good: '#14602E',
    goodGround: '#DCFCE7',
    info: '#1D4ED8',
    infoGround: '#E3EDFF',
    caution: '#6B4A08',
    cautionGround: '#FEF3C7',
    danger: '#B42318',
    dangerGround: '#FEE2E2',
} as const;
