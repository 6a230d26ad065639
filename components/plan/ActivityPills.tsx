import { useState, type ReactElement } from 'react';

import { useQuery } from '@/hooks/useQuery';
import { suggestActivities } from '@/src/domain/plan/forms';
import { readActivities } from '@/src/services/plan/activities';
import type { Activity } from '@/src/types/plan';

import Pill from '../controls/Pill';
import Row from '../layout/Row';
import Picture from '../pictures/Picture';

type Props = { text: string; onPick: (activity: Activity) => void };

const FEW = 6;

/** The library's matches for what is typed. */
export default function ActivityPills({ text, onPick }: Props): ReactElement {
    const [all, setAll] = useState(false);
    const activities = useQuery(readActivities) ?? [];
    const offered = suggestActivities(activities, text);

    function pick(activity: Activity): void {
        setAll(false);
        onPick(activity);
    }

    return (
        <Row wrap role="group" aria-label="Activity library">
            {(all ? offered : offered.slice(0, FEW)).map((activity) => (
                <Pill
                    key={activity.id}
                    title={activity.title}
                    leading={<Picture uri={activity.imageUri} size={28} />}
                    onPress={() => pick(activity)}
                />
            ))}
            {offered.length > FEW && (
                <Pill title={all ? 'Fewer' : 'More activities'} onPress={() => setAll(!all)} />
            )}
        </Row>
    );
}
