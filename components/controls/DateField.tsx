import type { ReactElement } from 'react';

import MomentField, { type MomentFieldProps } from './MomentField';

export default function DateField(props: MomentFieldProps): ReactElement {
    return <MomentField {...props} mode="date" />;
}
