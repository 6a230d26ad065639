import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/src/theme';

type Props = { color: string };

export default function Swatch({ color }: Props): ReactElement {
    return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 28, height: 28, borderRadius: radius.pill } });
