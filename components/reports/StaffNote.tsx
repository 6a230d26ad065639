import type { ReactElement } from 'react';

import { useForm } from '@/hooks/useForm';
import { weekNoteSchema } from '@/src/domain/reports/schema';
import { saveWeekNote } from '@/src/services/reports/notes';
import type { LocalDate } from '@/src/types/time';

import Button from '../controls/Button';
import TextField from '../controls/TextField';
import Card from '../layout/Card';

type Props = { studentId: string; monday: LocalDate; saved?: string };

export default function StaffNote({ studentId, monday, saved = '' }: Props): ReactElement {
    const form = useForm(`staff-note/${studentId}/${monday}`, { staffNote: saved }, weekNoteSchema);
    return (
        <Card>
            <TextField
                label="Staff note"
                hint={form.dirty ? 'Not saved yet.' : 'For staff only. It never goes on the family page.'}
                multiline
                {...form.field('staffNote')}
            />
            <Button
                title="Save staff note"
                disabled={!form.dirty}
                onPress={() =>
                    void form.submit((note) => saveWeekNote(studentId, monday, note), 'Staff note saved')
                }
            />
        </Card>
    );
}
