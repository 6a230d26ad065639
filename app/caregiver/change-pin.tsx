import type { ReactElement } from 'react';

import NewPinForm from '@/components/gate/NewPinForm';
import Card from '@/components/layout/Card';
import Narrow from '@/components/layout/Narrow';
import StaffScreen from '@/components/layout/StaffScreen';
import { useNav } from '@/hooks/useNav';
import { useQuery } from '@/hooks/useQuery';
import { readAuth } from '@/src/services/gate/read';

export default function ChangePin(): ReactElement {
    const nav = useNav();
    const auth = useQuery(readAuth);
    return (
        <StaffScreen label="Settings" title="Change PIN">
            <Narrow>
                <Card>
                    <NewPinForm
                        question={auth?.resetQuestion}
                        done="PIN changed"
                        onSaved={() => nav.goBack()}
                    />
                </Card>
            </Narrow>
        </StaffScreen>
    );
}
