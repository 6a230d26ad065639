import type { ReactElement } from 'react';

import { TIMING_NAMES } from '@/src/domain/plan/describe';
import type { Timing } from '@/src/types/plan';

import PillGroup from '../controls/PillGroup';

type Props = { value: Timing; onChange: (timing: Timing) => void };

const hints: Record<Timing, string> = {
    flexible: 'Moves or shortens to make room.',
    fixed: 'Keeps its time, like lunch.',
    closing: 'Ends the day, and moves up for an early finish.',
};

const options = (['flexible', 'fixed', 'closing'] as const).map((value) => ({
    value,
    title: TIMING_NAMES[value],
}));

export default function TimingField({ value, onChange }: Props): ReactElement {
    return (
        <PillGroup
            label="When the day changes"
            options={options}
            hint={hints[value]}
            value={value}
            onChange={onChange}
        />
    );
}
