import type { ReactElement, ReactNode } from 'react';

import { useQuery } from '@/hooks/useQuery';
import type { FieldErrors } from '@/src/domain/forms/fields';
import { formOfActivity, withTypedTitle } from '@/src/domain/plan/forms';
import { movedTo } from '@/src/domain/plan/times';
import { readActivities } from '@/src/services/plan/activities';
import type { Activity, TaskForm } from '@/src/types/plan';

import Stepper from '../controls/Stepper';
import TextField from '../controls/TextField';
import TimeField from '../controls/TimeField';
import Card from '../layout/Card';
import Columns from '../layout/Columns';
import Stack from '../layout/Stack';
import PictureField from '../pictures/PictureField';
import ActivityPills from './ActivityPills';
import PartsField from './PartsField';
import TimingField from './TimingField';

type Props = {
    form: { values: TaskForm; errors: FieldErrors; set(changes: Partial<TaskForm>): void };
    /** A new task takes an activity's length. An existing one keeps its place in the day. */
    isNew: boolean;
    /** Stands under the times. */
    children?: ReactNode;
};

export default function TaskFields({ form: { values, errors, set }, isNew, children }: Props): ReactElement {
    const activities = useQuery(readActivities) ?? [];

    function pick(activity: Activity): void {
        const brought = formOfActivity(activity, values.startTime);
        set(isNew ? brought : { ...brought, endTime: values.endTime });
    }

    return (
        <Columns>
            <Card>
                <TextField
                    label="Title"
                    value={values.title}
                    error={errors.title}
                    onChange={(title) => set(isNew ? withTypedTitle(values, title, activities) : { title })}
                />
                <ActivityPills text={values.title} onPick={pick} />
                <TimeField
                    label="Start time"
                    value={values.startTime}
                    error={errors.startTime}
                    onChange={(time) => set(movedTo(values, time))}
                />
                <TimeField
                    label="End time"
                    value={values.endTime}
                    error={errors.endTime}
                    hint={values.endTime ? undefined : 'With no end time, it lasts until the next task.'}
                    onChange={(endTime) => set({ endTime })}
                    onClear={() => set({ endTime: undefined })}
                />
                {children}
            </Card>
            <Stack>
                <Card>
                    <PictureField
                        label="Picture"
                        value={values.imageUri}
                        onChange={(imageUri) => set({ imageUri })}
                    />
                    <Stepper
                        label="Points"
                        min={0}
                        max={10}
                        value={values.points}
                        onChange={(points) => set({ points })}
                    />
                    <TimingField value={values.timing} onChange={(timing) => set({ timing })} />
                    <TextField
                        multiline
                        label="Note"
                        hint="Optional, for staff."
                        value={values.note ?? ''}
                        error={errors.note}
                        onChange={(note) => set({ note })}
                    />
                </Card>
                <PartsField
                    name="steps"
                    value={values.steps}
                    errors={errors}
                    onChange={(steps) => set({ steps })}
                />
                <PartsField
                    name="choices"
                    value={values.choices}
                    errors={errors}
                    onChange={(choices) => set({ choices })}
                />
            </Stack>
        </Columns>
    );
}
