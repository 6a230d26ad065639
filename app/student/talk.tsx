import type { ReactElement } from 'react';

import StudentScreen from '@/components/layout/StudentScreen';
import Board from '@/components/talk/Board';
import { useActiveStudent } from '@/hooks/useActiveStudent';
import { useQuery } from '@/hooks/useQuery';
import { useTapCounter } from '@/hooks/useTapCounter';
import { readBoard } from '@/src/services/talk/read';
import { recordMessage } from '@/src/services/talk/record';
import { perform } from '@/src/state/notice';

export default function Talk(): ReactElement | null {
    const studentId = useActiveStudent()?.id;
    const tabs = useQuery((db) => (studentId ? readBoard(db, studentId) : []));
    const countTap = useTapCounter();
    if (!studentId) return null;
    return (
        <StudentScreen title="Talk">
            <Board
                tabs={tabs}
                onCardSaid={(card) => countTap(studentId, card)}
                onSentenceSaid={(cards) => void perform(recordMessage(studentId, cards))}
            />
        </StudentScreen>
    );
}
