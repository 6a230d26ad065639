import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeActivity } from '@/src/domain/reports/details';
import { formatHelp, formatTally, MARK_WORDS } from '@/src/domain/reports/wording';
import { formatShortWeekday } from '@/src/domain/time/format';
import { spacing } from '@/src/theme';
import type { TaskMark, WeekReport } from '@/src/types/reports';

import AppText from '../controls/AppText';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Picture from '../pictures/Picture';
import MarkBadge from './MarkBadge';

type Props = { report: WeekReport };

export default function ActivityGrid({ report }: Props): ReactElement {
    const days = report.shownDays.filter(
        ({ date, school }) => school.inSession || report.activities.some((row) => row.marks[date]),
    );
    if (report.activities.length === 0) {
        return (
            <Card title="By activity">
                <AppText color="quietInk">Activities show here once a school day has tasks.</AppText>
            </Card>
        );
    }
    return (
        <Card title="By activity">
            <Row aria-hidden style={styles.row}>
                <AppText variant="small" color="quietInk" style={styles.name}>
                    Least finished first
                </AppText>
                {days.map(({ date }) => (
                    <AppText key={date} variant="smallStrong" center style={styles.cell}>
                        {formatShortWeekday(date).slice(0, 2)}
                    </AppText>
                ))}
            </Row>
            {report.activities.map((row) => (
                <Row
                    key={row.activityId}
                    accessible
                    role="img"
                    aria-label={describeActivity(row)}
                    style={styles.row}
                >
                    <Picture uri={row.imageUri} size={32} />
                    <View style={[styles.name, styles.indented]}>
                        <AppText variant="smallStrong">{row.title}</AppText>
                        {row.tally.expected > 0 && (
                            <AppText variant="small" color="quietInk">
                                {formatTally(row.tally)}
                            </AppText>
                        )}
                    </View>
                    {days.map(({ date }) => (
                        <View key={date} style={styles.cell}>
                            {row.marks[date]?.map((mark, index) => (
                                <MarkBadge key={index} mark={mark} />
                            ))}
                        </View>
                    ))}
                </Row>
            ))}
            <Row wrap gap="md">
                {(Object.keys(MARK_WORDS) as TaskMark[]).map((mark) => (
                    <Row key={mark} gap="xs">
                        <MarkBadge mark={mark} />
                        <AppText variant="small" color="quietInk">
                            {MARK_WORDS[mark]}
                        </AppText>
                    </Row>
                ))}
            </Row>
            <AppText variant="small" color="quietInk">
                Counts cover finished days. {formatHelp(report)}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { gap: 0 },
    name: { flex: 1 },
    indented: { marginLeft: spacing.sm },
    cell: { minWidth: 32, alignItems: 'center', gap: 2 },
});
