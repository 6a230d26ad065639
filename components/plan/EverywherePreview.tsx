import type { ReactElement } from 'react';

import { counted, listed } from '@/src/domain/text/words';
import { formatTimes } from '@/src/domain/time/format';
import type { EverywherePreview as Preview } from '@/src/services/plan/everywhere';

import AppText from '../controls/AppText';
import ListRow from '../controls/ListRow';
import Tag from '../controls/Tag';
import Card from '../layout/Card';
import Picture from '../pictures/Picture';

type Props = { preview: Preview };

export default function EverywherePreview({ preview: { groups, weekdayTasks } }: Props): ReactElement {
    return (
        <Card title="Preview">
            {!groups.length && (
                <AppText color="quietInk">No template of these students has this activity.</AppText>
            )}
            {groups.map(({ before, after, overlaps, count }, index) => {
                const [was, now] = [before, after].map((task) => formatTimes(task.startTime, task.endTime));
                return (
                    <ListRow
                        key={index}
                        leading={<Picture uri={after.imageUri} size={40} />}
                        title={`${after.title} ${now}`}
                        detail={`${counted(count, 'task')}${was === now ? '' : `, was ${was}`}`}
                        trailing={overlaps.length > 0 && <Tag title={`Overlaps ${listed(overlaps)}`} />}
                    />
                );
            })}
            {weekdayTasks > 0 && (
                <AppText
                    variant="small"
                    color="quietInk"
                >{`Also ${counted(weekdayTasks, 'weekday task')}, whose times stay.`}</AppText>
            )}
        </Card>
    );
}
