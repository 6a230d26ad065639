import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Icon from '@/components/controls/Icon';
import ListRow from '@/components/controls/ListRow';
import Card from '@/components/layout/Card';
import EmptyState from '@/components/layout/EmptyState';
import Narrow from '@/components/layout/Narrow';
import StaffScreen from '@/components/layout/StaffScreen';
import Avatar from '@/components/students/Avatar';
import { useNav } from '@/hooks/useNav';
import { useStudents } from '@/hooks/useStudents';
import { counted } from '@/src/domain/text/words';

export default function Students(): ReactElement {
    const nav = useNav();
    const students = useStudents();
    const add = <Button title="Add student" icon="plus" onPress={() => nav.navigate('StudentEditor', {})} />;
    return (
        <StaffScreen title="Students" footer={<Narrow>{add}</Narrow>}>
            <Narrow>
                {students.length ? (
                    <Card label={counted(students.length, 'student')}>
                        {students.map((student) => (
                            <ListRow
                                key={student.id}
                                title={student.name}
                                label={`Edit ${student.name}`}
                                leading={<Avatar student={student} />}
                                trailing={<Icon name="chevron-right" color="quietInk" />}
                                onPress={() => nav.navigate('StudentEditor', { studentId: student.id })}
                            />
                        ))}
                    </Card>
                ) : (
                    <EmptyState
                        title="No students yet"
                        message="Add a student to give them a schedule and a voice."
                    />
                )}
            </Narrow>
        </StaffScreen>
    );
}
