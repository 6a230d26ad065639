import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Stack from './Stack';

type Props = { width?: number; children: ReactNode };

/** Keeps a short form at a readable width on a tablet. */
export default function Narrow({ width = 560, children }: Props): ReactElement {
    return <Stack style={[styles.narrow, { maxWidth: width }]}>{children}</Stack>;
}

const styles = StyleSheet.create({ narrow: { width: '100%', alignSelf: 'center' } });
