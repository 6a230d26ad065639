import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/src/theme';

import Card from '../layout/Card';

export default function Loading(): ReactElement {
    return (
        <Card>
            <ActivityIndicator color={colors.ink} aria-label="Loading the report" />
        </Card>
    );
}
