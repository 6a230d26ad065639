import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/src/theme';

type Props = ViewProps & { gap?: keyof typeof spacing };

export default function Stack({ gap = 'md', style, ...rest }: Props): ReactElement {
    return <View {...rest} style={[{ gap: spacing[gap] }, style]} />;
}
