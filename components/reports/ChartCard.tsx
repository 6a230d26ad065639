import type { ComponentProps, ReactElement, ReactNode } from 'react';

import AppText from '../controls/AppText';
import Card from '../layout/Card';
import BarChart from './BarChart';

type Props = ComponentProps<typeof BarChart> & { facts?: readonly string[]; children?: ReactNode };

/** A chart, then its facts as text. */
export default function ChartCard({ facts = [], children, ...chart }: Props): ReactElement {
    return (
        <Card title={chart.series.title}>
            <BarChart {...chart} />
            {facts.map((fact, index) => (
                <AppText key={index} variant="small" color="quietInk">
                    {fact}
                </AppText>
            ))}
            {children}
        </Card>
    );
}
