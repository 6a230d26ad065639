import type { ReactElement } from 'react';

import { perform } from '@/src/state/notice';
import { setPreferences, usePreferences } from '@/src/state/preferences';

import PillGroup from '../controls/PillGroup';

const papers = [
    { value: 'letter', title: 'Letter' },
    { value: 'a4', title: 'A4' },
] as const;

export default function PaperField(): ReactElement {
    const value = usePreferences(({ paper }) => paper);
    return (
        <PillGroup
            label="Paper size"
            options={papers}
            value={value}
            onChange={(paper) => void perform(setPreferences({ paper }))}
        />
    );
}
