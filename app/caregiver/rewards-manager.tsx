import { useState, type ReactElement } from 'react';

import AppText from '@/components/controls/AppText';
import Button from '@/components/controls/Button';
import Icon from '@/components/controls/Icon';
import ListRow from '@/components/controls/ListRow';
import Card from '@/components/layout/Card';
import Columns from '@/components/layout/Columns';
import StaffScreen from '@/components/layout/StaffScreen';
import SummaryCard from '@/components/layout/SummaryCard';
import Picture from '@/components/pictures/Picture';
import AwardDialog from '@/components/rewards/AwardDialog';
import RequestRow from '@/components/rewards/RequestRow';
import RewardEditor from '@/components/rewards/RewardEditor';
import StudentPills from '@/components/students/StudentPills';
import { useQuery } from '@/hooks/useQuery';
import { useSelectedStudent } from '@/hooks/useSelectedStudent';
import { counted } from '@/src/domain/text/words';
import { readBalance } from '@/src/services/points/ledger';
import { readRequests, readRewards } from '@/src/services/rewards/read';
import type { Reward } from '@/src/types/points';

export default function RewardsManager(): ReactElement {
    const student = useSelectedStudent();
    const balance = useQuery((db) => student && readBalance(db, student.id));
    const requests = useQuery(readRequests);
    const rewards = useQuery((db) => readRewards(db, student?.id));
    const [awarding, setAwarding] = useState(false);
    const [editing, setEditing] = useState<{ reward?: Reward }>();

    return (
        <StaffScreen title="Rewards Manager">
            <StudentPills />
            {student && balance !== undefined && (
                <SummaryCard
                    label={student.name}
                    title={counted(balance, 'point')}
                    action={<Button kind="accent" title="+ points" onPress={() => setAwarding(true)} />}
                />
            )}
            <Columns>
                <Card label="Whole class" title="Requests">
                    {requests?.length === 0 && (
                        <AppText color="quietInk">
                            No one is waiting. Students ask from their Rewards screen.
                        </AppText>
                    )}
                    {requests?.map((request) => (
                        <RequestRow key={request.id} request={request} />
                    ))}
                </Card>
                <Card
                    title="Rewards"
                    action={<Button icon="plus" title="Add reward" onPress={() => setEditing({})} />}
                >
                    {rewards?.length === 0 && (
                        <AppText color="quietInk">No rewards yet. Add something to work toward.</AppText>
                    )}
                    {rewards?.map((reward) => (
                        <ListRow
                            key={reward.id}
                            title={reward.name}
                            detail={`${counted(reward.cost, 'point')} · ${reward.studentId ? `Only ${student?.name}` : 'Everyone'}`}
                            label={`Edit ${reward.name}`}
                            leading={<Picture uri={reward.imageUri} size={48} />}
                            trailing={<Icon name="chevron-right" color="quietInk" />}
                            onPress={() => setEditing({ reward })}
                        />
                    ))}
                </Card>
            </Columns>
            {awarding && student && <AwardDialog student={student} onClose={() => setAwarding(false)} />}
            {editing && <RewardEditor {...editing} onClose={() => setEditing(undefined)} />}
        </StaffScreen>
    );
}
