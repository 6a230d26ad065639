import type { ReactElement } from 'react';

import Row from '../layout/Row';
import Field from './Field';
import Pill from './Pill';

type Props<T> = {
    label: string;
    /** Keeps the label for screen readers only. */
    hideLabel?: boolean;
    options: readonly { value: T; title: string }[];
    value: T | undefined;
    onChange: (value: T) => void;
    hint?: string;
    error?: string;
};

export default function PillGroup<T>({
    hideLabel,
    options,
    value,
    onChange,
    ...field
}: Props<T>): ReactElement {
    const pills = (
        <Row wrap role="radiogroup" aria-label={field.label}>
            {options.map((option, index) => (
                <Pill
                    key={index}
                    title={option.title}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
    return hideLabel ? pills : <Field {...field}>{pills}</Field>;
}
