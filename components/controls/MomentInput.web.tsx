import type { ReactElement } from 'react';

import { colors, text } from '@/src/theme';

import { inputBox } from './Field';
import type { Props } from './MomentInput';

export default function MomentInput({ mode, label, value, onChange }: Props): ReactElement {
    return (
        <input
            type={mode}
            aria-label={label}
            value={value ?? ''}
            max={mode === 'date' ? '9999-12-31' : undefined}
            onChange={(event) => onChange(event.target.value)}
            style={style}
        />
    );
}

const { paddingHorizontal, ...box } = inputBox;
const style = {
    ...box,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    paddingInline: paddingHorizontal,
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
    color: colors.ink,
} as const;
