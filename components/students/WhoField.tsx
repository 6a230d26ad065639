import type { ReactElement } from 'react';

import type { Student } from '@/src/types/students';

import Field from '../controls/Field';
import Pill from '../controls/Pill';
import Row from '../layout/Row';

type Props = {
    label?: string;
    everyone?: string;
    students: readonly Student[];
    value: readonly string[];
    onChange: (studentIds: string[]) => void;
    error?: string;
};

/** Several students. The first pill ticks or unticks them all. */
export default function WhoField({
    label = 'Who',
    everyone = 'Everyone',
    students,
    value,
    onChange,
    error,
}: Props): ReactElement {
    const all = students.every(({ id }) => value.includes(id));
    return (
        <Field label={label} error={error}>
            <Row wrap>
                <Pill
                    multiple
                    title={everyone}
                    selected={all}
                    onPress={() => onChange(all ? [] : students.map(({ id }) => id))}
                />
                {students.map(({ id, name }) => (
                    <Pill
                        key={id}
                        multiple
                        title={name}
                        selected={value.includes(id)}
                        onPress={() =>
                            onChange(
                                value.includes(id) ? value.filter((other) => other !== id) : [...value, id],
                            )
                        }
                    />
                ))}
            </Row>
        </Field>
    );
}
