import type { ReactElement } from 'react';

import Stepper from '@/components/controls/Stepper';
import TextField from '@/components/controls/TextField';
import TimeField from '@/components/controls/TimeField';
import Card from '@/components/layout/Card';
import Columns from '@/components/layout/Columns';
import Stack from '@/components/layout/Stack';
import StaffScreen from '@/components/layout/StaffScreen';
import SummaryCard from '@/components/layout/SummaryCard';
import PictureField from '@/components/pictures/PictureField';
import ChangedDaysToggle from '@/components/plan/ChangedDaysToggle';
import EverywherePreview from '@/components/plan/EverywherePreview';
import FormFooter from '@/components/plan/FormFooter';
import TimingField from '@/components/plan/TimingField';
import WhoField from '@/components/students/WhoField';
import { useForm } from '@/hooks/useForm';
import { useNav, useRouteParams } from '@/hooks/useNav';
import { useToday } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { useStudents } from '@/hooks/useStudents';
import { newActivity } from '@/src/data/activities';
import { savedNotice } from '@/src/domain/plan/describe';
import { everywhereSchema } from '@/src/domain/plan/schema';
import { statedMinutes } from '@/src/domain/plan/times';
import { counted } from '@/src/domain/text/words';
import { formatMinutes } from '@/src/domain/time/format';
import { editEverywhere, readEverywhere, type EverywhereForm } from '@/src/services/plan/everywhere';

export default function EditEverywhere(): ReactElement {
    const nav = useNav();
    const today = useToday();
    const students = useStudents();
    const { activityId, task, from } = useRouteParams<'EditEverywhere'>();
    const form = useForm<EverywhereForm>(
        `everywhere ${activityId} ${from}`,
        { studentIds: students.map(({ id }) => id), from },
        everywhereSchema,
    );
    const { values } = form;
    const preview = useQuery((db) => readEverywhere(db, activityId, values, today));
    const shown = { ...task, minutes: statedMinutes(task) ?? newActivity.minutes, ...values };
    const count = counted(preview?.templates ?? 0, 'schedule');

    async function save(): Promise<void> {
        if (
            await form.submit(
                (changes) => editEverywhere(activityId, changes),
                savedNotice(`Changed ${count}`),
            )
        )
            nav.goBack();
    }

    return (
        <StaffScreen
            title="Edit everywhere"
            footer={
                <FormFooter
                    form={form}
                    title={`Change ${count}`}
                    disabled={!form.dirty || !preview}
                    onSave={() => void save()}
                />
            }
        >
            <SummaryCard
                label={`In ${count}`}
                title={task.title}
                detail="Only what you change here is changed. Earlier days stay as they were."
            />
            <Columns>
                <Stack>
                    <Card>
                        <TimeField label="Start time" {...form.field('startTime')} value={shown.startTime} />
                        <Stepper
                            label="Length"
                            min={5}
                            max={720}
                            step={5}
                            format={formatMinutes}
                            {...form.field('minutes')}
                            value={shown.minutes}
                        />
                    </Card>
                    {preview && <EverywherePreview preview={preview} />}
                </Stack>
                <Card>
                    <TextField label="Title" {...form.field('title')} value={shown.title} />
                    <PictureField
                        label="Picture"
                        value={shown.imageUri}
                        onChange={(imageUri) => form.set({ imageUri })}
                    />
                    <Stepper label="Points" min={0} max={10} {...form.field('points')} value={shown.points} />
                    <TimingField value={shown.timing} onChange={(timing) => form.set({ timing })} />
                    <WhoField students={students} {...form.field('studentIds')} />
                    <ChangedDaysToggle studentIds={values.studentIds} reach={values} onChange={form.set} />
                </Card>
            </Columns>
        </StaffScreen>
    );
}
