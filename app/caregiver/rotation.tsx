import { useState, type ReactElement } from 'react';

import ImportCard from '@/components/calendar/ImportCard';
import MonthCard from '@/components/calendar/MonthCard';
import RotationCard from '@/components/calendar/RotationCard';
import SelectionBar from '@/components/calendar/SelectionBar';
import TodayCard from '@/components/calendar/TodayCard';
import WhoseRotation from '@/components/calendar/WhoseRotation';
import Columns from '@/components/layout/Columns';
import Stack from '@/components/layout/Stack';
import StaffScreen from '@/components/layout/StaffScreen';
import { useToday } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { useStudents } from '@/hooks/useStudents';
import { pickDate } from '@/src/domain/calendar/selection';
import { readOverview } from '@/src/services/calendar/overview';
import type { DateRange } from '@/src/types/time';

export default function Rotation(): ReactElement {
    const today = useToday();
    const [studentId, setStudentId] = useState<string>();
    const [selected, setSelected] = useState<DateRange>();
    const student = useStudents().find(({ id }) => id === studentId);
    const overview = useQuery((db) => readOverview(db, studentId, today));
    const selection = selected && (
        <SelectionBar range={selected} studentId={studentId} onDone={() => setSelected(undefined)} />
    );
    return (
        <StaffScreen title="Rotation" footer={selection}>
            <WhoseRotation studentId={studentId} onChange={setStudentId} />
            {overview && (
                <Columns weights={[6, 5]}>
                    <Stack>
                        <TodayCard today={overview.today} next={overview.next} studentId={studentId} />
                        <MonthCard
                            student={student}
                            selected={selected}
                            onPick={(date) => setSelected(pickDate(selected, date))}
                        />
                    </Stack>
                    <Stack>
                        {!student && <ImportCard />}
                        <RotationCard key={studentId} overview={overview} student={student} />
                    </Stack>
                </Columns>
            )}
        </StaffScreen>
    );
}
