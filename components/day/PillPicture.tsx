import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Picture from '@/components/pictures/Picture';
import { colors, spacing } from '@/src/theme';

type Props = { uri: string };

/** A picture on a light ground of its own, since dark outlines vanish on a chosen pill. */
export default function PillPicture({ uri }: Props): ReactElement {
    return (
        <View style={styles.ground}>
            <Picture uri={uri} size={26} />
        </View>
    );
}

const styles = StyleSheet.create({
    ground: { padding: 2, borderRadius: spacing.sm, backgroundColor: colors.field },
});
