import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeOverlaps } from '@/src/domain/plan/describe';
import { counted } from '@/src/domain/text/words';
import { formatTimes } from '@/src/domain/time/format';
import type { EverywherePreview as Preview } from '@/src/services/plan/everywhere';

import AppText from '../controls/AppText';
import Tag from '../controls/Tag';
import Card from '../layout/Card';
import Row from '../layout/Row';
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
                    <Row key={index} gap="md">
                        <Picture uri={after.imageUri} size={40} />
                        <View style={styles.words}>
                            <AppText variant="strong">{`${after.title} ${now}`}</AppText>
                            <AppText
                                variant="small"
                                color="quietInk"
                            >{`${counted(count, 'task')}${was === now ? '' : `, was ${was}`}`}</AppText>
                            {overlaps.length > 0 && <Tag title={describeOverlaps(overlaps)} />}
                        </View>
                    </Row>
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

const styles = StyleSheet.create({ words: { flex: 1, alignItems: 'flex-start' } });
