import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/theme';

import Card from '../layout/Card';
import AppText from './AppText';

type Props = { label: string; value: string; details?: readonly string[] };

export default function NumberTile({ label, value, details = [] }: Props): ReactElement {
    return (
        <Card style={styles.tile}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="headline">{value}</AppText>
            {details.map((detail, index) => (
                <AppText key={index} variant="small" color="quietInk">
                    {detail}
                </AppText>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: spacing.xs } });
