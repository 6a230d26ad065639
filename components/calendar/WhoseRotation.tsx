import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Pill from '@/components/controls/Pill';
import Row from '@/components/layout/Row';
import { useStudents } from '@/hooks/useStudents';

type Props = { studentId?: string; onChange: (studentId: string | undefined) => void };

export default function WhoseRotation({ studentId, onChange }: Props): ReactElement {
    const students = useStudents();
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
            <Row role="radiogroup" aria-label="Whose rotation">
                <Pill title="Whole class" selected={!studentId} onPress={() => onChange(undefined)} />
                {students.map(({ id, name }) => (
                    <Pill key={id} title={name} selected={id === studentId} onPress={() => onChange(id)} />
                ))}
            </Row>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 } });
