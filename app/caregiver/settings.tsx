import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Card from '@/components/layout/Card';
import Columns from '@/components/layout/Columns';
import StaffScreen from '@/components/layout/StaffScreen';
import BackupCard from '@/components/settings/BackupCard';
import CreditsCard from '@/components/settings/CreditsCard';
import DeleteAllCard from '@/components/settings/DeleteAllCard';
import DeviceCard from '@/components/settings/DeviceCard';
import VoiceCard from '@/components/settings/VoiceCard';
import { useNav } from '@/hooks/useNav';

export default function Settings(): ReactElement {
    const nav = useNav();
    return (
        <StaffScreen title="Settings">
            <Columns>
                <>
                    <BackupCard />
                    <DeviceCard />
                    <Card title="PIN">
                        <Button
                            kind="secondary"
                            icon="key"
                            title="Change PIN"
                            onPress={() => nav.navigate('ChangePin')}
                        />
                    </Card>
                </>
                <>
                    <VoiceCard />
                    <CreditsCard />
                    <DeleteAllCard />
                </>
            </Columns>
        </StaffScreen>
    );
}
