import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing, target } from '@/src/theme';

import AppText from './AppText';
import Touchable from './Touchable';

type Props = {
    title: string;
    /** A picture or an icon. */
    picture: ReactNode;
    onPress: () => void;
    label?: string;
    /** The size for students. */
    large?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

export default function Tile({ title, picture, label, large, style, ...rest }: Props): ReactElement {
    return (
        <Touchable {...rest} label={label ?? title} style={[styles.tile, style]}>
            {picture}
            <AppText variant={large ? 'title' : 'smallStrong'} center style={styles.title}>
                {title}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: target.student,
        padding: spacing.sm,
        borderRadius: radius.tile,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
    },
    title: { maxWidth: '100%' },
});
