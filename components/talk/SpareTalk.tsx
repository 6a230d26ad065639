import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import IconButton from '@/components/controls/IconButton';
import Header from '@/components/layout/Header';
import { builtInBoard } from '@/src/services/talk/read';
import { colors, spacing, target } from '@/src/theme';

import Board from './Board';

type Props = { onBack: () => void };

/** Talk for when the class's own board cannot be read. It needs no records and no navigator, and saves nothing. */
export default function SpareTalk({ onBack }: Props): ReactElement {
    const back = <IconButton icon="chevron-left" label="Back" size={target.student} onPress={onBack} />;
    return (
        <SafeAreaView style={styles.ground}>
            <StatusBar style="dark" />
            <ScrollView contentContainerStyle={styles.content}>
                <Header label="Saved cards need a grown-up" title="Talk" left={back} />
                <Board tabs={builtInBoard()} />
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    ground: { flex: 1, backgroundColor: colors.softGround },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
