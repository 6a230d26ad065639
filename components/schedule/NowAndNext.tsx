import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useTaskTap } from '@/hooks/useTaskTap';
import type { ShownTask } from '@/src/domain/schedule/view';
import { spacing } from '@/src/theme';

import TaskCard from './TaskCard';
import TaskRow from './TaskRow';

type Props = { current: ShownTask; next?: ShownTask };

export default function NowAndNext({ current, next }: Props): ReactElement {
    const { wide } = useLayout();
    const tap = useTaskTap();
    return (
        <View style={[styles.pair, wide && styles.across]}>
            <TaskCard shown={current} onPress={() => tap(current)} style={wide && styles.now} />
            {next && wide && <TaskCard shown={next} onPress={() => tap(next)} style={styles.next} />}
            {next && !wide && <TaskRow shown={next} onPress={() => tap(next)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexGrow: 1, gap: spacing.md },
    across: { flexDirection: 'row' },
    now: { flexGrow: 3, flexBasis: 0 },
    next: { flexGrow: 2, flexBasis: 0 },
});
