import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSelectedStudent } from '@/hooks/useSelectedStudent';
import { useStudents } from '@/hooks/useStudents';
import { selectStudent } from '@/src/state/session';

import Pill from '../controls/Pill';
import Row from '../layout/Row';
import Avatar from './Avatar';

/** Chooses the student whom Caregiver Mode's screens are about. */
export default function StudentPills(): ReactElement {
    const selected = useSelectedStudent();
    return (
        <ScrollView horizontal style={styles.strip}>
            <Row role="radiogroup" aria-label="Student" style={styles.pills}>
                {useStudents().map((student) => (
                    <Pill
                        key={student.id}
                        title={student.name}
                        leading={<Avatar student={student} size={30} />}
                        selected={student.id === selected?.id}
                        onPress={() => selectStudent(student.id)}
                    />
                ))}
            </Row>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 }, pills: { maxWidth: 'auto' } });
