import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/src/theme';

import AppText from './AppText';
import Touchable from './Touchable';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

export default function Toggle({ label, hint, value, onChange }: Props): ReactElement {
    return (
        <Touchable
            role="switch"
            label={label}
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <View style={styles.words}>
                <AppText variant="strong">{label}</AppText>
                {!!hint && (
                    <AppText variant="small" color="quietInk">
                        {hint}
                    </AppText>
                )}
            </View>
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.thumb} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    words: { flexGrow: 1, flexShrink: 1 },
    track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
    on: { alignItems: 'flex-end', backgroundColor: colors.deepGround },
    thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.field },
});
