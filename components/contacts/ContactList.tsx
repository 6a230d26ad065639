import { useState, type ReactElement } from 'react';

import AppText from '@/components/controls/AppText';
import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import ListRow from '@/components/controls/ListRow';
import Card from '@/components/layout/Card';
import Dialog from '@/components/layout/Dialog';
import Row from '@/components/layout/Row';
import { useQuery } from '@/hooks/useQuery';
import { useStudents } from '@/hooks/useStudents';
import { dial } from '@/src/device/dial';
import { readContacts } from '@/src/services/contacts/read';
import type { EmergencyContact } from '@/src/types/contacts';
import ContactEditor from './ContactEditor';

type Props = { studentId?: string };

/** One student's emergency contacts, or the class's, each with a button that calls. */
export default function ContactList({ studentId }: Props): ReactElement {
    const owner = useStudents().find(({ id }) => id === studentId)?.name;
    const contacts = useQuery((db) => readContacts(db, studentId));
    const [editing, setEditing] = useState<{ contact?: EmergencyContact }>();
    const [toDial, setToDial] = useState<EmergencyContact>();

    async function call(contact: EmergencyContact): Promise<void> {
        if (!(await dial(contact.phone))) setToDial(contact);
    }

    return (
        <Card
            label={owner ?? 'Whole class'}
            title="Contacts"
            action={
                <Button
                    kind="secondary"
                    icon="plus"
                    title="Add"
                    label={`Add contact for ${owner ?? 'the class'}`}
                    onPress={() => setEditing({})}
                />
            }
        >
            {contacts?.length === 0 && (
                <AppText color="quietInk">No contacts yet. Add whom to call in an emergency.</AppText>
            )}
            {contacts?.map((contact) => (
                <ListRow
                    key={contact.id}
                    title={contact.name}
                    detail={[contact.relation, contact.phone, contact.notes].filter(Boolean).join('\n')}
                    trailing={
                        <Row>
                            <IconButton
                                icon="pen"
                                label={`Edit ${contact.name}`}
                                onPress={() => setEditing({ contact })}
                            />
                            <Button
                                icon="phone"
                                title="Call"
                                label={`Call ${contact.name}`}
                                onPress={() => call(contact)}
                            />
                        </Row>
                    }
                />
            ))}
            {editing && (
                <ContactEditor {...editing} studentId={studentId} onClose={() => setEditing(undefined)} />
            )}
            {toDial && (
                <Dialog title={toDial.name} label={toDial.relation} onClose={() => setToDial(undefined)}>
                    <AppText variant="display" center selectable>
                        {toDial.phone}
                    </AppText>
                    <AppText color="quietInk" center>
                        This device cannot make calls. Dial the number on a phone.
                    </AppText>
                </Dialog>
            )}
        </Card>
    );
}
