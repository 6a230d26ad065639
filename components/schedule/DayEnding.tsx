import type { ReactElement } from 'react';

import { useQuery } from '@/hooks/useQuery';
import { useSpeech } from '@/hooks/useSpeech';
import { ENDINGS, type Ending } from '@/src/domain/schedule/view';
import { readNextSchoolDayName } from '@/src/services/schedule/read';
import type { StudentDay } from '@/src/types/day';

import AppText from '../controls/AppText';
import Row from '../layout/Row';
import Picture from '../pictures/Picture';
import { cards } from './cards';
import FittedPicture from './FittedPicture';
import StudentTouch from './StudentTouch';

type Props = { ending: Ending; day: StudentDay };

/** Stands in for the current task when there is none, and says when school is next. */
export default function DayEnding({ ending, day: { studentId, date } }: Props): ReactElement {
    const speak = useSpeech();
    const next = useQuery((db) => readNextSchoolDayName(db, studentId, date));
    const { title, imageUri } = ENDINGS[ending];
    const words = next ? `${title}. Next school day: ${next}` : title;
    return (
        <StudentTouch label={words} onPress={() => speak(words, [imageUri])} style={cards.large}>
            <FittedPicture uri={imageUri} most={220} />
            <AppText variant="headline" center>
                {title}
            </AppText>
            {next && (
                <Row gap="md">
                    <Picture uri="symbol:school" size={52} />
                    <AppText variant="heading" style={cards.shrink}>
                        <AppText variant="label">Next school day{'\n'}</AppText>
                        {next}
                    </AppText>
                </Row>
            )}
        </StudentTouch>
    );
}
