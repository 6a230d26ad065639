import { useState, type ReactElement } from 'react';

import EmptyState from '@/components/layout/EmptyState';
import Stack from '@/components/layout/Stack';
import StudentScreen from '@/components/layout/StudentScreen';
import CardPages from '@/components/talk/CardPages';
import CategoryTabs from '@/components/talk/CategoryTabs';
import SentenceStrip from '@/components/talk/SentenceStrip';
import { useActiveStudent } from '@/hooks/useActiveStudent';
import { useQuery } from '@/hooks/useQuery';
import { useSpeech } from '@/hooks/useSpeech';
import { useTapCounter } from '@/hooks/useTapCounter';
import { sentenceOf } from '@/src/domain/talk/message';
import { readBoard } from '@/src/services/talk/read';
import { recordMessage } from '@/src/services/talk/record';
import { perform } from '@/src/state/notice';
import { addCard, useStrip } from '@/src/state/strip';
import type { Card } from '@/src/types/talk';

export default function Talk(): ReactElement | null {
    const studentId = useActiveStudent()?.id;
    const board = useQuery((db) => (studentId ? readBoard(db, studentId) : []));
    const strip = useStrip(({ cards }) => cards);
    const speak = useSpeech();
    const countTap = useTapCounter();
    const [openId, setOpenId] = useState<string>();
    const open = board?.find(({ category }) => category.id === openId) ?? board?.[0];
    if (!studentId) return null;

    const sayCard = (card: Card): void => {
        speak(card.speakText, [card.imageUri]);
        addCard(card);
        countTap(studentId, card);
    };
    const sayStrip = (): void => {
        if (!strip.length) return;
        speak(
            sentenceOf(strip),
            strip.map((card) => card.imageUri),
        );
        void perform(recordMessage(studentId, strip));
    };

    return (
        <StudentScreen title="Talk">
            <Stack gap="sm">
                <SentenceStrip cards={strip} onSpeak={sayStrip} />
                {board && open && <CategoryTabs tabs={board} openId={open.category.id} onOpen={setOpenId} />}
                {open && (
                    <CardPages
                        key={open.category.id}
                        slots={open.slots}
                        color={open.category.color}
                        onPress={sayCard}
                    />
                )}
                {board && !open && (
                    <EmptyState
                        title="No cards to show"
                        message="Staff can show cards again in Caregiver Mode."
                    />
                )}
            </Stack>
        </StudentScreen>
    );
}
