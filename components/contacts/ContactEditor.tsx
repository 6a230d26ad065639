import type { ReactElement } from 'react';

import TextField from '@/components/controls/TextField';
import EditorDialog from '@/components/forms/EditorDialog';
import { useForm } from '@/hooks/useForm';
import { contactSchema } from '@/src/domain/contacts/schema';
import { deleteContact, saveContact } from '@/src/services/contacts/edit';
import type { EmergencyContact } from '@/src/types/contacts';

type Props = { contact?: EmergencyContact; studentId?: string; onClose: () => void };

const blank = { name: '', relation: '', phone: '', notes: '' };

export default function ContactEditor({ contact, studentId, onClose }: Props): ReactElement {
    const initial = { ...blank, ...contact, notes: contact?.notes ?? '', studentId };
    const form = useForm(`contact ${contact?.id ?? `new ${studentId}`}`, initial, contactSchema);
    return (
        <EditorDialog
            title={contact ? 'Edit contact' : 'New contact'}
            form={form}
            save={(values) => saveContact(values, contact?.id)}
            done="Contact saved"
            remove={contact && { name: contact.name, run: () => deleteContact(contact.id) }}
            onClose={onClose}
        >
            <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
            <TextField label="Relation" hint="Such as mother or school nurse." {...form.field('relation')} />
            <TextField label="Phone" inputMode="tel" {...form.field('phone')} />
            <TextField label="Notes" multiline {...form.field('notes')} />
        </EditorDialog>
    );
}
