import { useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import PillGroup from '@/components/controls/PillGroup';
import Card from '@/components/layout/Card';
import EmptyState from '@/components/layout/EmptyState';
import { formatFullDate } from '@/src/domain/time/format';
import { newValues, valuesOf, type RotationValues } from '@/src/services/calendar/form';
import type { RotationOverview } from '@/src/services/calendar/overview';
import type { Student } from '@/src/types/students';

import RemoveRotationDialog from './RemoveRotationDialog';
import RotationEditor from './RotationEditor';

type Props = { overview: RotationOverview; student?: Student };

/** The settings of the class's rotations, or of one student's own. */
export default function RotationCard({
    overview: { rotations, current, today },
    student,
}: Props): ReactElement {
    const [chosenId, setChosenId] = useState<string>();
    const [fresh, setFresh] = useState<RotationValues>();
    const [removingId, setRemovingId] = useState<string>();
    const rotation = fresh ? undefined : (rotations.find(({ id }) => id === chosenId) ?? current);
    const next = newValues(rotations.at(-1), today.date);

    if (student && !rotation && !fresh) {
        return (
            <EmptyState
                title="Follows the class"
                message={`${student.name} has the class’s day numbers. A student’s own rotation keeps the class’s days off.`}
            >
                <Button title="Give their own rotation" onPress={() => setFresh(next)} />
            </EmptyState>
        );
    }

    const removable = rotation && (rotation.startDate >= today.date || (student && rotation === current));
    const removal = student ? 'Back to the class rotation' : 'Remove this rotation';
    return (
        <Card label={student?.name ?? 'Whole class'} title={rotation ? 'Rotation settings' : 'New rotation'}>
            {rotation && rotations.length > 1 && (
                <PillGroup
                    label="Rotation"
                    hideLabel
                    options={rotations.map(({ id, startDate }) => ({
                        value: id,
                        title: `From ${formatFullDate(startDate)}`,
                    }))}
                    value={rotation.id}
                    onChange={setChosenId}
                />
            )}
            <RotationEditor
                key={rotation?.id}
                initial={rotation ? valuesOf(rotation) : (fresh ?? next)}
                studentId={student?.id}
                rotationId={rotation?.id}
                onSaved={(id) => {
                    setChosenId(id);
                    setFresh(undefined);
                }}
                onCancel={fresh && (() => setFresh(undefined))}
                onStartNew={setFresh}
            />
            {rotation && (
                <Button
                    kind="secondary"
                    icon="plus"
                    title="New year or rotation"
                    onPress={() => setFresh(next)}
                />
            )}
            {removable && <Button kind="danger" title={removal} onPress={() => setRemovingId(rotation.id)} />}
            {removable && removingId === rotation.id && (
                <RemoveRotationDialog
                    rotation={rotation}
                    title={removal}
                    onClose={() => {
                        setRemovingId(undefined);
                        setChosenId(undefined);
                    }}
                />
            )}
        </Card>
    );
}
