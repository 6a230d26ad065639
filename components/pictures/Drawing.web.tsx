import type { ReactElement } from 'react';

import type { Props } from './Drawing';

/** A browser parses SVG itself far faster than React can make a component of each shape. */
export default function Drawing({ svg, size }: Props): ReactElement {
    const sized = svg.replace('<svg ', `<svg width='${size}' height='${size}' `);
    return <div style={{ display: 'flex' }} dangerouslySetInnerHTML={{ __html: sized }} />;
}
