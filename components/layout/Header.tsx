import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { target } from '@/src/theme';

import AppText from '../controls/AppText';
import Row from './Row';

type Props = { label?: string; title: string; left?: ReactNode; right?: ReactNode; deep?: boolean };

export default function Header({ label, title, left, right, deep }: Props): ReactElement {
    return (
        <Row>
            <View style={styles.side}>{left}</View>
            <View style={styles.words}>
                {!!label && (
                    <AppText variant="label" color={deep ? 'accent' : 'labelInk'} center numberOfLines={2}>
                        {label}
                    </AppText>
                )}
                <AppText variant="title" color={deep ? 'onDeep' : 'ink'} center role="heading">
                    {title}
                </AppText>
            </View>
            <View style={styles.side}>{right}</View>
        </Row>
    );
}

const styles = StyleSheet.create({ side: { minWidth: target.staff }, words: { flex: 1 } });
