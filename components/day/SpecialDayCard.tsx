import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import TextField from '@/components/controls/TextField';
import Card from '@/components/layout/Card';
import { useForm } from '@/hooks/useForm';
import { specialDaySchema } from '@/src/domain/day/schema';
import { saveSpecialDay } from '@/src/services/day/special';
import type { StudentDay } from '@/src/types/day';

type Props = { day: StudentDay };

export default function SpecialDayCard({ day: { studentId, date } }: Props): ReactElement {
    const form = useForm(`specialDay/${studentId}/${date}`, { name: '' }, specialDaySchema);
    const save = (): Promise<boolean> =>
        form.submit(({ name }) => saveSpecialDay(studentId, date, name), 'Special day saved');
    return (
        <Card label="Use this day again">
            <TextField
                label="Name"
                hint="It then waits under “Use another day”."
                placeholder="Two-hour delay"
                {...form.field('name')}
            />
            <Button kind="secondary" title="Save as a special day" onPress={() => void save()} />
        </Card>
    );
}
