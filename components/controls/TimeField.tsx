import type { ReactElement } from 'react';

import MomentField, { type MomentFieldProps } from './MomentField';

export default function TimeField(props: MomentFieldProps): ReactElement {
    return <MomentField {...props} mode="time" />;
}
