import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import Card from '@/components/layout/Card';
import { useQuery } from '@/hooks/useQuery';
import { useStudents } from '@/hooks/useStudents';
import { setHelpLevel, type TaskRef } from '@/src/services/day/marks';
import { readDay } from '@/src/services/day/read';
import { perform } from '@/src/state/notice';
import { spacing } from '@/src/theme';

import HelpField from './HelpField';

type Props = { latest?: TaskRef };

/** Offers a help level for the task that staff have just marked, until one is given or declined. */
export default function HelpPrompt({ latest }: Props): ReactElement | null {
    const [declined, setDeclined] = useState<TaskRef>();
    const name = useStudents().find(({ id }) => id === latest?.studentId)?.name;
    const task = useQuery(
        (db) =>
            latest && readDay(db, latest.studentId, latest.date).tasks.find(({ id }) => id === latest.taskId),
    );
    if (!latest || latest === declined || task?.state !== 'done' || !task.scored || task.completion?.help)
        return null;
    return (
        <Card style={styles.card}>
            <HelpField
                label={`Help for ${name} with ${task.title}`}
                onChange={(help) => void perform(setHelpLevel([latest], help))}
            />
            <View style={styles.close}>
                <IconButton icon="xmark" label="No help level" onPress={() => setDeclined(latest)} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.md, paddingTop: spacing.xxl },
    close: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
