import type { ReactElement } from 'react';

import AppText from '@/components/controls/AppText';
import Stack from '@/components/layout/Stack';
import StudentScreen from '@/components/layout/StudentScreen';
import MoodFaces from '@/components/mood/MoodFaces';
import CardPages from '@/components/talk/CardPages';
import SpokenLine from '@/components/talk/SpokenLine';
import { useActiveStudent } from '@/hooks/useActiveStudent';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useLayout } from '@/hooks/useLayout';
import { useQuery } from '@/hooks/useQuery';
import { readMoodReasons } from '@/src/services/talk/read';
import { categoryColors } from '@/src/theme/category-colors';

export default function Feelings(): ReactElement {
    const studentId = useActiveStudent()?.id;
    const { wide } = useLayout();
    const reasons = useQuery((db) => (studentId ? readMoodReasons(db, studentId) : []));
    const { saved, choose, explain } = useCheckIn(studentId);
    const said = saved && `I feel ${saved.face.mood}${saved.reason ? `: ${saved.reason.label}` : ''}`;

    return (
        <StudentScreen title="Feelings">
            <MoodFaces chosen={saved?.face.mood} onChoose={choose} />
            {saved ? (
                <SpokenLine
                    title="Thank you"
                    detail={said}
                    pictures={[saved.reason?.imageUri ?? saved.face.imageUri]}
                />
            ) : (
                <SpokenLine title="How do you feel?" pictures={['symbol:feel']} />
            )}
            {saved && reasons?.some(Boolean) && (
                <Stack gap="xs">
                    <AppText variant="label">Want to say why?</AppText>
                    <CardPages
                        slots={reasons}
                        color={categoryColors.Pink}
                        rows={wide ? 3 : 2}
                        onPress={explain}
                    />
                </Stack>
            )}
        </StudentScreen>
    );
}
