import { useState, type ReactElement } from 'react';

import Button from '../controls/Button';
import TextField from '../controls/TextField';
import Stack from '../layout/Stack';

type Props = { question: string; disabled: boolean; onAnswered: (answer: string) => void };

export default function ResetAnswerForm({ question, disabled, onAnswered }: Props): ReactElement {
    const [answer, setAnswer] = useState('');
    return (
        <Stack>
            <TextField label={question} autoCorrect={false} value={answer} onChange={setAnswer} />
            <Button
                title="Check answer"
                disabled={disabled || !answer.trim()}
                onPress={() => onAnswered(answer)}
            />
        </Stack>
    );
}
