import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/controls/AppText';
import Pill from '@/components/controls/Pill';
import Tag from '@/components/controls/Tag';
import Touchable from '@/components/controls/Touchable';
import Row from '@/components/layout/Row';
import Picture from '@/components/pictures/Picture';
import Avatar from '@/components/students/Avatar';
import { useNav } from '@/hooks/useNav';
import { describeAbsence } from '@/src/domain/day/absence';
import { counted } from '@/src/domain/text/words';
import type { Standing } from '@/src/services/day/classroom';
import { selectStudent } from '@/src/state/session';
import { colors, spacing } from '@/src/theme';
import type { DayTask } from '@/src/types/day';

type Props = { standing: Standing; live: boolean; onDone: (standing: Standing, task: DayTask) => void };

function statusOf({ day, here, current, next, expected }: Standing, live: boolean): [string, string?] {
    if (!here && day.absence) return [describeAbsence(day.absence)];
    if (!day.tasks.length) return ['No schedule'];
    if (!live)
        return [
            counted(expected, 'task'),
            day.changes.length ? counted(day.changes.length, 'change') : undefined,
        ];
    return current ? [current.title, next ? `Next: ${next.title}` : 'Last task'] : ['All done'];
}

/** One student's now, next and progress. `live` is false for any date but today. */
export default function StandingRow({ standing, live, onDone }: Props): ReactElement {
    const nav = useNav();
    const { student, day, here, overdue, done, expected, request } = standing;
    const current = live && here ? standing.current : undefined;
    const [status, detail] = statusOf(standing, live);
    const progress = live && here && expected ? `${done} of ${expected}` : undefined;
    const behind = live && here && overdue.length > 0;
    const summary = [status, detail, progress, behind && 'Catch up', request && `Asks: ${request}`].filter(
        Boolean,
    );
    function open(): void {
        selectStudent(student.id);
        nav.navigate('StudentDay', { studentId: student.id, date: day.date });
    }
    return (
        <View style={styles.row}>
            <Touchable
                label={`Open the day of ${student.name}. ${summary.join('. ')}`}
                onPress={open}
                style={styles.main}
            >
                <Avatar student={student} size={40} />
                <View style={styles.body}>
                    <View style={styles.who}>
                        <AppText variant="strong" numberOfLines={2}>
                            {student.name}
                        </AppText>
                        <Row wrap gap="xs">
                            {!!progress && (
                                <AppText variant="small" color="quietInk">
                                    {progress}
                                </AppText>
                            )}
                            {behind && <Tag title="Catch up" />}
                            {!!request && <Tag tone="good" title={`Asks: ${request}`} />}
                        </Row>
                    </View>
                    <Row style={styles.task}>
                        {current && <Picture uri={current.imageUri} size={40} />}
                        <View style={styles.words}>
                            <AppText variant={current ? 'strong' : 'body'} numberOfLines={2}>
                                {status}
                            </AppText>
                            {!!detail && (
                                <AppText variant="small" color="quietInk" numberOfLines={1}>
                                    {detail}
                                </AppText>
                            )}
                        </View>
                    </Row>
                </View>
            </Touchable>
            {current && (
                <Pill
                    title="Done"
                    label={`Done: ${current.title}, ${student.name}`}
                    onPress={() => onDone(standing, current)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingTop: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
    who: { flexBasis: 170, maxWidth: '100%' },
    task: { flexBasis: 150, flexGrow: 1, flexShrink: 1 },
    words: { flex: 1 },
});
