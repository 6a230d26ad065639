import type { ReactElement } from 'react';

import Field from '@/components/controls/Field';
import Pill from '@/components/controls/Pill';
import Row from '@/components/layout/Row';
import { keyOfTarget, targetOptions } from '@/src/domain/day/targets';
import type { DayTask, StudentDay, Target } from '@/src/types/day';

import PillPicture from './PillPicture';

type Props = {
    label: string;
    days: readonly StudentDay[];
    value?: Target;
    onChange: (target: Target) => void;
    allows?: (task: DayTask) => boolean;
};

/** Picks an open task across several students' days. */
export default function TargetField({ label, days, value, onChange, allows }: Props): ReactElement {
    const options = targetOptions(days, allows ?? (() => true));
    return (
        <Field
            label={label}
            hint={options.length ? undefined : 'The chosen students have no such task open.'}
        >
            <Row wrap role="radiogroup" aria-label={label}>
                {options.map(({ key, title, target }) => (
                    <Pill
                        key={key}
                        title={title}
                        leading={<PillPicture uri={target.imageUri} />}
                        selected={!!value && keyOfTarget(value) === key}
                        onPress={() => onChange(target)}
                    />
                ))}
            </Row>
        </Field>
    );
}
