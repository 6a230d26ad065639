import { useState, type ReactElement } from 'react';

import AppText from '@/components/controls/AppText';
import Button from '@/components/controls/Button';
import Columns from '@/components/layout/Columns';
import Dialog from '@/components/layout/Dialog';
import SummaryCard from '@/components/layout/SummaryCard';
import { useNow } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { describeRotation, describeSome } from '@/src/domain/calendar/describe';
import { groupEvents, type CalendarEvent } from '@/src/domain/calendar/events';
import { doubtsIn } from '@/src/domain/calendar/file/typos';
import { counted } from '@/src/domain/text/words';
import { formatFullDate } from '@/src/domain/time/format';
import { draftImport, importCalendar, type ImportResult } from '@/src/services/calendar/import';
import { readPreview } from '@/src/services/calendar/preview';
import { perform } from '@/src/state/notice';
import type { CalendarEntry } from '@/src/types/calendar';

import Caution from './Caution';
import EditPreview from './EditPreview';
import EventList from './EventList';

type Props = { name: string; entries: readonly CalendarEntry[]; onClose: () => void };

function contentsOf({ rotation, newDaysOff }: ImportResult): string {
    const daysOff = counted(newDaysOff, 'day off', 'days off');
    return rotation ? `the rotation and ${daysOff}` : daysOff;
}

export default function ImportDialog({ name, entries, onClose }: Props): ReactElement {
    const now = useNow();
    const [flipped, setFlipped] = useState<readonly number[]>([]);
    const [switchToday, setSwitchToday] = useState(true);
    const events = groupEvents(entries);
    const isTicked = ({ id, suggested }: CalendarEvent): boolean => suggested !== flipped.includes(id);
    const onToggle = ({ id }: CalendarEvent): void =>
        setFlipped(flipped.includes(id) ? flipped.filter((other) => other !== id) : [...flipped, id]);
    const request = { entries, switchToday, closed: events.filter(isTicked).flatMap(({ dates }) => dates) };
    const [first, last] = [entries[0]?.date ?? now.date, entries.at(-1)?.date ?? now.date];
    const preview = useQuery((db) =>
        readPreview(db, { now, from: first }, (draft) => draftImport(draft, request)),
    );
    const result = preview?.result;

    async function save(): Promise<void> {
        if (await perform(importCalendar(request), ({ value }) => `Imported ${contentsOf(value)}`)) onClose();
    }

    const action = result?.changed ? `Import ${contentsOf(result)}` : 'Nothing new to import';
    return (
        <Dialog
            wide
            title="Import the school’s calendar"
            onClose={onClose}
            footer={<Button title={action} disabled={!result?.changed} onPress={save} />}
        >
            <AppText color="quietInk">{`${name}. Ticked events become days off. Nothing changes until you import.`}</AppText>
            {result?.rotation && (
                <SummaryCard label="Rotation found" detail={describeRotation(result.rotation)} />
            )}
            {doubtsIn(entries).map((doubt) => (
                <Caution key={doubt} text={doubt} />
            ))}
            {last < now.date && (
                <Caution
                    text={`This calendar ended on ${formatFullDate(last)}. Check that it is the right year.`}
                />
            )}
            {!!result?.replaced.length && (
                <Caution text={`It replaces the rotation that starts on ${describeSome(result.replaced)}.`} />
            )}
            {!!result?.stillClosed.length && (
                <Caution
                    text={`Your own days off stay, and shift the file’s numbers: ${describeSome(result.stillClosed)}.`}
                />
            )}
            {result?.changed && first < now.date && last >= now.date && (
                <Caution text="Dates that have passed are corrected too, unless tasks were marked on them." />
            )}
            {events.length > 0 && (
                <Columns>
                    <EventList
                        title="Suggested days off"
                        events={events.filter((one) => one.suggested)}
                        {...{ isTicked, onToggle }}
                    />
                    <EventList
                        title="Other events"
                        events={events.filter((one) => !one.suggested)}
                        {...{ isTicked, onToggle }}
                    />
                </Columns>
            )}
            <EditPreview preview={preview} switchToday={switchToday} onSwitchToday={setSwitchToday} />
        </Dialog>
    );
}
