import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, text } from '@/src/theme';

type Props = TextProps & { variant?: keyof typeof text; color?: keyof typeof colors; center?: boolean };

export default function AppText({ variant = 'body', color, center, style, ...rest }: Props): ReactElement {
    const ink = colors[color ?? (variant === 'label' ? 'labelInk' : 'ink')];
    return <Text {...rest} style={[styles[variant], { color: ink }, center && styles.center, style]} />;
}

const styles = StyleSheet.create({ ...text, center: { textAlign: 'center' } });
