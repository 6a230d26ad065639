import type { ReactElement } from 'react';

import PillGroup from '@/components/controls/PillGroup';
import { useStudents } from '@/hooks/useStudents';

type Props = { label: string; value: string | undefined; onChange: (studentId: string | undefined) => void };

/** Whether something belongs to the whole class or to one student. */
export default function OwnerField(field: Props): ReactElement {
    const students = useStudents().map(({ id, name }) => ({ value: id, title: `Only ${name}` }));
    return <PillGroup {...field} options={[{ value: undefined, title: 'Everyone' }, ...students]} />;
}
