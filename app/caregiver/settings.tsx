import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Card from '@/components/layout/Card';
import Columns from '@/components/layout/Columns';
import StaffScreen from '@/components/layout/StaffScreen';
import DeviceCard from '@/components/settings/DeviceCard';
import { useNav } from '@/hooks/useNav';

export default function Settings(): ReactElement {
    const nav = useNav();
    return (
        <StaffScreen title="Settings">
            <Columns>
                <>
                    <DeviceCard />
                    <Card label="Caregiver Mode">
                        <Button
                            kind="secondary"
                            icon="key"
                            title="Change PIN"
                            onPress={() => nav.navigate('ChangePin')}
                        />
                    </Card>
                </>
            </Columns>
        </StaffScreen>
    );
}
