import type { ReactElement, ReactNode } from 'react';

import AppText from '../controls/AppText';
import Card from './Card';

type Props = { title: string; message: string; children?: ReactNode };

export default function EmptyState({ title, message, children }: Props): ReactElement {
    return (
        <Card title={title}>
            <AppText color="quietInk">{message}</AppText>
            {children}
        </Card>
    );
}
