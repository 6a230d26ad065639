import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/controls/AppText';
import Stack from '@/components/layout/Stack';
import { colors, radius, spacing } from '@/src/theme';

type Props = { label: string; fraction: number };

export default function BackupProgress({ label, fraction }: Props): ReactElement {
    const percent = Math.round(fraction * 100);
    return (
        <Stack
            gap="xs"
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
        >
            <AppText variant="strong">{`${label}: ${percent}%`}</AppText>
            <View style={styles.track}>
                <View style={[styles.done, { width: `${percent}%` }]} />
            </View>
        </Stack>
    );
}

const styles = StyleSheet.create({
    track: {
        height: spacing.md,
        borderRadius: radius.pill,
        backgroundColor: colors.dimmed,
        overflow: 'hidden',
    },
    done: { height: '100%', backgroundColor: colors.deepGround },
});
