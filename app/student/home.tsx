import type { ReactElement } from 'react';

import Screen from '@/components/layout/Screen';
import ChangeCard from '@/components/schedule/ChangeCard';
import DayEnding from '@/components/schedule/DayEnding';
import HomeButtons from '@/components/schedule/HomeButtons';
import HomeHeader from '@/components/schedule/HomeHeader';
import NowAndNext from '@/components/schedule/NowAndNext';
import { useQuery } from '@/hooks/useQuery';
import { useShownDay } from '@/hooks/useShownDay';
import { readChangeCard } from '@/src/services/schedule/read';

export default function Home(): ReactElement {
    const today = useShownDay();
    const found = useQuery((db) => today && { card: readChangeCard(db, today.student, today.day) });
    if (!today || !found) return <Screen ground="deep" />;
    const { student, day, current, next, ending } = today;
    const { card } = found;
    return (
        <Screen
            ground="deep"
            header={<HomeHeader student={student} day={day} />}
            footer={<HomeButtons extraLarge={student.supports.targets === 'extraLarge'} />}
        >
            {card && <ChangeCard key={card.id} studentId={student.id} card={card} />}
            {!card && current && <NowAndNext current={current} next={next} />}
            {!card && ending && <DayEnding ending={ending} day={day} />}
        </Screen>
    );
}
