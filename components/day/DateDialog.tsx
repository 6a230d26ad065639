import { useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import DateField from '@/components/controls/DateField';
import Pill from '@/components/controls/Pill';
import Dialog from '@/components/layout/Dialog';
import Row from '@/components/layout/Row';
import { useToday } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { formatShortDate } from '@/src/domain/time/format';
import { readSchoolDatesFrom } from '@/src/services/day/choices';
import type { LocalDate } from '@/src/types/time';

type Props = { title: string; date: LocalDate; onPick: (date: LocalDate) => void; onClose: () => void };

export default function DateDialog({ title, date, onPick, onClose }: Props): ReactElement {
    const today = useToday();
    const [typed, setTyped] = useState(date);
    const coming = useQuery((db) => readSchoolDatesFrom(db, today)) ?? [];
    function pick(picked: LocalDate): void {
        onPick(picked);
        onClose();
    }
    return (
        <Dialog
            title={title}
            onClose={onClose}
            footer={<Button title={`Open ${formatShortDate(typed)}`} onPress={() => pick(typed)} />}
        >
            <Row wrap>
                {coming.map((one) => (
                    <Pill
                        key={one}
                        title={one === today ? 'Today' : formatShortDate(one)}
                        onPress={() => pick(one)}
                    />
                ))}
            </Row>
            <DateField
                label="Any date"
                hint="Open an earlier date to correct it."
                value={typed}
                onChange={setTyped}
            />
        </Dialog>
    );
}
