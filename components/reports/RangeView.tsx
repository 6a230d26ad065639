import type { ReactElement } from 'react';

import { lastWeeks, rangeProblem } from '@/src/domain/reports/range';
import type { DateRange, LocalDate } from '@/src/types/time';

import DateField from '../controls/DateField';
import Pill from '../controls/Pill';
import Card from '../layout/Card';
import Columns from '../layout/Columns';
import Row from '../layout/Row';
import RangeResults from './RangeResults';

type Props = { studentId: string; range: DateRange; today: LocalDate; onChange: (range: DateRange) => void };

/** A month, a marking period and a semester. */
const USUAL_WEEKS = [4, 9, 18];

export default function RangeView({ studentId, range, today, onChange }: Props): ReactElement {
    const problem = rangeProblem(range);
    return (
        <>
            <Card>
                <Columns>
                    <DateField
                        label="First date"
                        value={range.from}
                        onChange={(from) => onChange({ ...range, from })}
                    />
                    <DateField
                        label="Last date"
                        value={range.to}
                        error={problem}
                        onChange={(to) => onChange({ ...range, to })}
                    />
                </Columns>
                <Row wrap>
                    {USUAL_WEEKS.map((weeks) => (
                        <Pill
                            key={weeks}
                            title={`Last ${weeks} weeks`}
                            onPress={() => onChange(lastWeeks(weeks, today))}
                        />
                    ))}
                </Row>
            </Card>
            {!problem && <RangeResults studentId={studentId} range={range} />}
        </>
    );
}
