import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/controls/AppText';
import Icon from '@/components/controls/Icon';
import Tile from '@/components/controls/Tile';
import Card from '@/components/layout/Card';
import Grid from '@/components/layout/Grid';
import StudentPills from '@/components/students/StudentPills';
import { useLayout } from '@/hooks/useLayout';
import { useNav } from '@/hooks/useNav';
import { useQuery } from '@/hooks/useQuery';
import { formatFullDate } from '@/src/domain/time/format';

const TOOLS = [
    { title: 'Students', icon: 'users', route: 'Students' },
    { title: 'Schedules', icon: 'list-check', route: 'ScheduleBuilder' },
    { title: 'Rotation', icon: 'calendar-days', route: 'Rotation' },
    { title: 'AAC', icon: 'comment', route: 'AacManager' },
    { title: 'Rewards', icon: 'star', route: 'RewardsManager' },
    { title: 'Reports', icon: 'chart-column', route: 'Reports' },
    { title: 'Emergency Contacts', icon: 'phone', route: 'Contacts' },
    { title: 'Settings', icon: 'gear', route: 'Settings' },
] as const;

export default function ClassroomTiles(): ReactElement {
    const nav = useNav();
    const { width } = useLayout();
    const backup = useQuery((db) => db.get('backups', 'last') ?? null);
    return (
        <Card label="Classroom">
            <Grid columns={width < 1000 ? 3 : 4} gap="xs">
                {TOOLS.map(({ title, icon, route }) => (
                    <Tile
                        key={route}
                        title={title}
                        picture={<Icon name={icon} size={22} />}
                        onPress={() => nav.navigate(route)}
                        style={styles.tile}
                    />
                ))}
            </Grid>
            <StudentPills />
            {backup !== undefined && (
                <AppText variant="small" color="quietInk">
                    {backup
                        ? `Last backup: ${formatFullDate(backup.exported.date)}`
                        : 'No backup yet. Make one in Settings.'}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ tile: { paddingHorizontal: 2 } });
