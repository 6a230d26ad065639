import type { ReactElement } from 'react';

import { useStudents } from '@/hooks/useStudents';
import { perform } from '@/src/state/notice';
import { setPreferences, usePreferences } from '@/src/state/preferences';

import PillGroup from '../controls/PillGroup';
import Toggle from '../controls/Toggle';
import Card from '../layout/Card';
import PaperField from './PaperField';

export default function DeviceCard(): ReactElement {
    const students = useStudents();
    const { pinnedStudentId, keepAwake = false } = usePreferences();
    return (
        <Card title="This device">
            <PillGroup
                label="Used by"
                hint="Pinned to one student, the app opens on their Home and never shows the others."
                options={[
                    { value: undefined, title: 'The whole class' },
                    ...students.map(({ id, name }) => ({ value: id, title: name })),
                ]}
                value={students.find(({ id }) => id === pinnedStudentId)?.id}
                onChange={(id) => void perform(setPreferences({ pinnedStudentId: id }))}
            />
            <Toggle
                label="Keep the screen awake"
                value={keepAwake}
                onChange={(on) => void perform(setPreferences({ keepAwake: on }))}
            />
            <PaperField />
        </Card>
    );
}
