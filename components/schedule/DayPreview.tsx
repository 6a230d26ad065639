import type { ReactElement } from 'react';

import { useQuery } from '@/hooks/useQuery';
import { ENDINGS, showDay } from '@/src/domain/schedule/view';
import { readDay } from '@/src/services/day/read';
import type { LocalDate } from '@/src/types/time';

import AppText from '../controls/AppText';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Picture from '../pictures/Picture';
import TaskRow from './TaskRow';

type Props = { studentId: string; date: LocalDate };

const VIEW_NOTES = {
    firstThen: 'sees these two at a time, as First and Then.',
    oneTask: 'sees these one at a time.',
};

/** A date as the student sees it on arriving, for staff to check. */
export default function DayPreview({ studentId, date }: Props): ReactElement | undefined {
    const student = useQuery((db) => db.get('students', studentId));
    const day = useQuery((db) => readDay(db, studentId, date));
    if (!student || !day) return undefined;
    const { view, targets } = student.supports;
    const { rows, ending } = showDay(day, { ...student.supports, view: 'wholeDay' }, '00:00');
    return (
        <Stack gap="sm">
            {view !== 'wholeDay' && (
                <AppText color="quietInk">{`${student.name} ${VIEW_NOTES[view]}`}</AppText>
            )}
            {rows.map((shown) => (
                <TaskRow key={shown.task.id} shown={shown} extraLarge={targets === 'extraLarge'} />
            ))}
            {ending && (
                <Row gap="md">
                    <Picture uri={ENDINGS[ending].imageUri} size={64} />
                    <AppText variant="heading">{ENDINGS[ending].title}</AppText>
                </Row>
            )}
        </Stack>
    );
}
