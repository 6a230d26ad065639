import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

export type Props = { svg: string; size: number };

/** One of the app's own bundled drawings. The web twin trusts `svg`, so it must never hold a user's text. */
export default function Drawing({ svg, size }: Props): ReactElement {
    return <SvgXml xml={svg} width={size} height={size} />;
}
