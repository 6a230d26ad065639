import type { ReactElement } from 'react';

import Field from '../controls/Field';
import Pill from '../controls/Pill';
import Row from '../layout/Row';

type Props<T> = {
    label: string;
    options: readonly { value: T; title: string }[];
    value: readonly T[];
    onChange: (value: T[]) => void;
    error?: string;
};

export default function SeveralPills<T>({ options, value, onChange, ...field }: Props<T>): ReactElement {
    const toggle = (item: T): void =>
        onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
    return (
        <Field {...field}>
            <Row wrap>
                {options.map((option, index) => (
                    <Pill
                        key={index}
                        multiple
                        title={option.title}
                        selected={value.includes(option.value)}
                        onPress={() => toggle(option.value)}
                    />
                ))}
            </Row>
        </Field>
    );
}
