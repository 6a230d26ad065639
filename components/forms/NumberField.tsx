import { useState, type ReactElement } from 'react';

import TextField from '@/components/controls/TextField';

type Props = {
    label: string;
    hint?: string;
    error?: string;
    value: number;
    onChange: (value: number) => void;
};

/** Anything but digits gives NaN, which the form's rules then refuse. */
export default function NumberField({ value, onChange, ...field }: Props): ReactElement {
    const [typed, setTyped] = useState('');
    return (
        <TextField
            {...field}
            inputMode="numeric"
            selectTextOnFocus
            value={Number.isNaN(value) ? typed : String(value)}
            onChange={(text) => {
                const isNumber = /^\d{1,9}$/.test(text);
                setTyped(isNumber ? '' : text);
                onChange(isNumber ? Number(text) : NaN);
            }}
        />
    );
}
