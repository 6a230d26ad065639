import type { ReactElement } from 'react';

import { useLayout } from '@/hooks/useLayout';
import type { Figure } from '@/src/domain/reports/wording';

import NumberTile from '../controls/NumberTile';
import Grid from '../layout/Grid';

type Props = { figures: readonly (Figure & { lastWeek?: string })[] };

export default function Figures({ figures }: Props): ReactElement {
    const { wide } = useLayout();
    return (
        <Grid columns={wide ? 4 : 2}>
            {figures.map(({ label, value, detail, lastWeek }) => (
                <NumberTile
                    key={label}
                    label={label}
                    value={value}
                    details={lastWeek ? [detail, lastWeek] : [detail]}
                />
            ))}
        </Grid>
    );
}
