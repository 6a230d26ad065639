import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';
import { isClosure, shortLabel, type MonthDay } from '@/src/domain/calendar/describe';
import { MARK_NAMES } from '@/src/domain/calendar/marks';
import { describeDay } from '@/src/domain/calendar/names';
import { isWithin } from '@/src/domain/time/dates';
import { formatLongDate } from '@/src/domain/time/format';
import { colors, radius, spacing } from '@/src/theme';
import type { DateRange, LocalDate } from '@/src/types/time';

type Month = {
    days: readonly MonthDay[];
    today: LocalDate;
    selected?: DateRange;
    onPick: (date: LocalDate) => void;
};

/** The library makes the cells, so the month reaches them through a context. */
export const MonthContext = createContext<Month | undefined>(undefined);

type Props = { date?: DateData };

export default function DayCell({ date }: Props): ReactElement | null {
    const month = use(MonthContext);
    const day = month?.days.find((one) => one.date === date?.dateString);
    if (!month || !day) return null;
    const selected = !!month.selected && isWithin(day.date, month.selected);
    const isToday = day.date === month.today;
    const closed = isClosure(day);
    const changed = day.mark !== 'usual' && !closed;
    const words = [
        `${formatLongDate(day.date)}: ${closed ? MARK_NAMES[day.mark] : describeDay(day)}`,
        changed && MARK_NAMES[day.mark],
        isToday && 'Today',
    ];
    const unnumbered = day.mark === 'noCycle' ? '–' : '';
    const short = day.label ? shortLabel(day.label) : closed ? 'Off' : unnumbered;
    return (
        <Touchable
            role="checkbox"
            aria-checked={selected}
            label={words.filter(Boolean).join('. ')}
            onPress={() => month.onPick(day.date)}
            style={styles.target}
        >
            <View
                style={[
                    styles.cell,
                    day.inSession && styles.school,
                    changed && styles.changed,
                    closed && styles.closed,
                    isToday && styles.today,
                    selected && styles.selected,
                ]}
            >
                <AppText variant="small" color={selected ? 'onDeep' : 'quietInk'} maxFontSizeMultiplier={1.4}>
                    {date?.day}
                </AppText>
                <AppText
                    variant={short.length > 2 ? 'smallStrong' : 'heading'}
                    color={selected ? 'accent' : closed ? 'danger' : 'ink'}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.4}
                    center
                    style={[styles.label, short.length > 4 && styles.long]}
                >
                    {short}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { alignSelf: 'stretch', minWidth: 0, padding: 1.5 },
    cell: {
        minHeight: 52,
        alignItems: 'center',
        paddingTop: spacing.xs / 2,
        borderRadius: radius.field - spacing.xs,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    label: { alignSelf: 'stretch', lineHeight: 24 },
    long: { fontSize: 13, letterSpacing: -0.3 },
    school: { backgroundColor: colors.dimmed },
    changed: { backgroundColor: colors.infoGround },
    closed: { backgroundColor: colors.dangerGround },
    today: { borderColor: colors.ink },
    selected: { backgroundColor: colors.summary },
});
