import type { ReactElement } from 'react';

import type { LocalDate } from '@/src/types/time';

import DateDialog from './DateDialog';

type Props = { date: LocalDate; studentId?: string; onClose: () => void };

export default function SetDayDialog({ date, ...rest }: Props): ReactElement {
    return <DateDialog {...rest} range={{ from: date, to: date }} choices={['override', 'reset']} />;
}
