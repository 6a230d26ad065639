import type { ReactElement, ReactNode } from 'react';

import AppText from '../controls/AppText';
import Card from './Card';

type Props = { label?: string; title?: string; detail?: string; action?: ReactNode; children?: ReactNode };

/** The navy card that leads a working screen. */
export default function SummaryCard({ detail, children, ...head }: Props): ReactElement {
    return (
        <Card {...head} deep>
            {!!detail && <AppText color="onDeep">{detail}</AppText>}
            {children}
        </Card>
    );
}
