import { useState, type ReactElement, type ReactNode } from 'react';

import PillGroup from '@/components/controls/PillGroup';

type Props<T> = {
    label: string;
    options: readonly { value: T; title: string }[];
    value: T | undefined;
    onChange: (value: T) => void;
    /** The field for any other value. */
    children: ReactNode;
};

/** The usual values in one tap, and a field for the rest. */
export default function UsualOrOther<T>({
    label,
    options,
    value,
    onChange,
    children,
}: Props<T>): ReactElement {
    const [asked, setAsked] = useState(false);
    const other = asked || (value !== undefined && !options.some((option) => option.value === value));
    return (
        <>
            <PillGroup<T | null>
                label={label}
                options={[...options, { value: null, title: 'Other' }]}
                value={other ? null : value}
                onChange={(chosen) => {
                    setAsked(chosen === null);
                    if (chosen !== null) onChange(chosen);
                }}
            />
            {other && children}
        </>
    );
}
