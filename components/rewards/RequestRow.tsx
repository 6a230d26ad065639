import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import ListRow from '@/components/controls/ListRow';
import Row from '@/components/layout/Row';
import Stack from '@/components/layout/Stack';
import Picture from '@/components/pictures/Picture';
import { useQuery } from '@/hooks/useQuery';
import { useStudents } from '@/hooks/useStudents';
import { counted } from '@/src/domain/text/words';
import { formatClock, formatShortDate } from '@/src/domain/time/format';
import { readBalance } from '@/src/services/points/ledger';
import { approveRequest, declineRequest } from '@/src/services/rewards/requests';
import { perform } from '@/src/state/notice';
import type { Redemption } from '@/src/types/points';

type Props = { request: Redemption };

export default function RequestRow({ request }: Props): ReactElement {
    const { id, studentId, name, imageUri, cost, requested } = request;
    const student = useStudents().find((one) => one.id === studentId)?.name;
    const balance = useQuery((db) => readBalance(db, studentId));
    const what = `${name} for ${student}`;
    const when = `${formatShortDate(requested.date)}, ${formatClock(requested.time)}`;

    return (
        <Stack gap="sm">
            <ListRow
                title={`${student} asked for ${name}`}
                detail={`Costs ${counted(cost, 'point')} · Balance ${balance ?? '…'}\nAsked ${when}`}
                leading={<Picture uri={imageUri} size={48} />}
            />
            <Row wrap>
                <Button
                    icon="check"
                    title="Approve"
                    label={`Approve ${what}`}
                    onPress={() => void perform(approveRequest(id), `Approved ${what}`)}
                />
                <Button
                    kind="secondary"
                    title="Decline"
                    label={`Decline ${what}`}
                    onPress={() => void perform(declineRequest(id), `Declined ${what}`)}
                />
            </Row>
        </Stack>
    );
}
