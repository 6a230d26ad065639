import type { ReactElement } from 'react';

import { formatLongDate } from '@/src/domain/time/format';
import { markAbsent } from '@/src/services/day/changes';
import { settleDay } from '@/src/services/day/marks';
import { perform } from '@/src/state/notice';
import type { LocalDate } from '@/src/types/time';

import AppText from '../controls/AppText';
import Button from '../controls/Button';
import Card from '../layout/Card';
import Row from '../layout/Row';

type Props = { studentId: string; date: LocalDate; title: string };

/** Staff's word on a school day with nothing recorded, which stays out of totals until they give it. */
export default function SettleCard({ studentId, date, title }: Props): ReactElement {
    const day = formatLongDate(date);
    return (
        <Card title={title}>
            <AppText variant="small" color="quietInk">
                What happened? Only “Truly none done” puts this day in the totals, as 0%.
            </AppText>
            <Row wrap>
                <Button
                    kind="secondary"
                    title="Absent"
                    onPress={() =>
                        void perform(markAbsent([studentId], { from: date, to: date }), `${day}: absent`)
                    }
                />
                <Button
                    kind="secondary"
                    title="Device not used"
                    onPress={() =>
                        void perform(settleDay(studentId, date, 'deviceNotUsed'), `${day}: device not used`)
                    }
                />
                <Button
                    kind="secondary"
                    title="Truly none done"
                    onPress={() =>
                        void perform(settleDay(studentId, date, 'trulyNone'), `${day}: counted as 0%`)
                    }
                />
            </Row>
        </Card>
    );
}
