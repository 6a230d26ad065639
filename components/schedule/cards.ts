import { StyleSheet } from 'react-native';

import { colors, radius, shadow, spacing } from '@/src/theme';

/** The large cream card in which student screens show one thing. */
export const cards = StyleSheet.create({
    large: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.lg,
        borderRadius: radius.large,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
        ...shadow.soft,
    },
    words: { maxWidth: '100%' },
    shrink: { flexShrink: 1 },
});
