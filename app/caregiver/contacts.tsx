import type { ReactElement } from 'react';

import ContactList from '@/components/contacts/ContactList';
import Columns from '@/components/layout/Columns';
import StaffScreen from '@/components/layout/StaffScreen';
import StudentPills from '@/components/students/StudentPills';
import { useSelectedStudent } from '@/hooks/useSelectedStudent';

export default function Contacts(): ReactElement {
    const student = useSelectedStudent();
    return (
        <StaffScreen title="Emergency Contacts">
            <StudentPills />
            <Columns>
                {student && <ContactList studentId={student.id} />}
                <ContactList />
            </Columns>
        </StaffScreen>
    );
}
