import type { ReactElement } from 'react';

import Pill from '@/components/controls/Pill';
import TextField from '@/components/controls/TextField';
import EditorDialog from '@/components/forms/EditorDialog';
import NumberField from '@/components/forms/NumberField';
import Row from '@/components/layout/Row';
import { useForm } from '@/hooks/useForm';
import { celebrateByTouch } from '@/src/device/haptics';
import { awardSchema } from '@/src/domain/rewards/schema';
import { counted } from '@/src/domain/text/words';
import { awardPoints } from '@/src/services/rewards/edit';
import type { Student } from '@/src/types/students';

type Props = { student: Student; onClose: () => void };

const commonReasons = ['Great effort', 'Helped a friend', 'Asked for help', 'Waited calmly'];

export default function AwardDialog({ student, onClose }: Props): ReactElement {
    const form = useForm(`award ${student.id}`, { points: 1, reason: '' }, awardSchema);
    return (
        <EditorDialog
            title={`Points for ${student.name}`}
            form={form}
            saveTitle="Give points"
            save={async (values) => {
                const saved = await awardPoints(student.id, values);
                celebrateByTouch();
                return saved;
            }}
            done={`${student.name} earned ${counted(form.values.points, 'point')}`}
            onClose={onClose}
        >
            <NumberField label="Points" {...form.field('points')} />
            <TextField label="Reason" {...form.field('reason')} />
            <Row wrap>
                {commonReasons.map((reason) => (
                    <Pill key={reason} title={reason} onPress={() => form.set({ reason })} />
                ))}
            </Row>
        </EditorDialog>
    );
}
