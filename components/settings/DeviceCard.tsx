import type { ReactElement } from 'react';

import { useStudents } from '@/hooks/useStudents';
import { perform } from '@/src/state/notice';
import { setPreferences, usePreferences } from '@/src/state/preferences';

import PillGroup from '../controls/PillGroup';
import Toggle from '../controls/Toggle';
import Card from '../layout/Card';

export default function DeviceCard(): ReactElement {
    const students = useStudents();
    const { pinnedStudentId, keepAwake = false, paper } = usePreferences();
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
            <PillGroup
                label="Paper size"
                options={
                    [
                        { value: 'letter', title: 'Letter' },
                        { value: 'a4', title: 'A4' },
                    ] as const
                }
                value={paper}
                onChange={(size) => void perform(setPreferences({ paper: size }))}
            />
        </Card>
    );
}
