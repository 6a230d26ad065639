import type { ReactElement } from 'react';

import { useNow } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { classGaps, classRowDetail } from '@/src/domain/reports/details';
import { readClassWeek } from '@/src/services/reports/read';
import type { LocalDate } from '@/src/types/time';

import ListRow from '../controls/ListRow';
import Pill from '../controls/Pill';
import Card from '../layout/Card';
import Row from '../layout/Row';
import SummaryCard from '../layout/SummaryCard';
import Avatar from '../students/Avatar';
import GapButtons from './GapButtons';
import Loading from './Loading';

type Props = { monday: LocalDate; onOpen: (studentId: string, view: 'teacher' | 'family') => void };

export default function ClassView({ monday, onOpen }: Props): ReactElement {
    const now = useNow();
    const rows = useQuery((db) => readClassWeek(db, monday, now));
    if (!rows) return <Loading />;

    return (
        <>
            <SummaryCard label="Before reports go home" detail={classGaps(rows)} />
            <Card title="Students, in order of name">
                {rows.map(({ student, week, hasFamilyNote }) => (
                    <ListRow
                        key={student.id}
                        title={student.name}
                        detail={classRowDetail(week)}
                        leading={<Avatar student={student} />}
                        onPress={() => onOpen(student.id, 'teacher')}
                        trailing={
                            <Row wrap>
                                <GapButtons student={student} days={week.days} />
                                {!hasFamilyNote && (
                                    <Pill
                                        title="Add note"
                                        label={`Add note for the family of ${student.name}`}
                                        onPress={() => onOpen(student.id, 'family')}
                                    />
                                )}
                            </Row>
                        }
                    />
                ))}
            </Card>
        </>
    );
}
