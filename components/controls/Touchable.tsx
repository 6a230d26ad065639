import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { target } from '@/src/theme';

type Props = Omit<PressableProps, 'style'> & { label?: string; style?: StyleProp<ViewStyle> };

/** Everything tappable is built on this, so that all of it is large enough and shows a press. */
export default function Touchable({ label, role = 'button', style, disabled, ...rest }: Props): ReactElement {
    return (
        <Pressable
            {...rest}
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [
                styles.least,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    least: { minHeight: target.staff, minWidth: target.staff },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});
