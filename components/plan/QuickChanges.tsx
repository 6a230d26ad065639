import { useState, type ReactElement } from 'react';

import { useToday } from '@/hooks/useNow';

import Button from '../controls/Button';
import ChangeDialog from '../day/ChangeDialog';
import Row from '../layout/Row';

type Props = { studentId: string };

/** The two changes that cannot wait. They touch today only. */
export default function QuickChanges({ studentId }: Props): ReactElement {
    const today = useToday();
    const [kind, setKind] = useState<'insertNow' | 'skip'>();
    return (
        <Row wrap>
            <Button kind="accent" icon="bolt" title="Insert now" onPress={() => setKind('insertNow')} />
            <Button kind="secondary" icon="forward" title="Skip" onPress={() => setKind('skip')} />
            {kind && (
                <ChangeDialog
                    kind={kind}
                    date={today}
                    studentIds={[studentId]}
                    onClose={() => setKind(undefined)}
                />
            )}
        </Row>
    );
}
