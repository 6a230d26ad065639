import { useWindowDimensions } from 'react-native';

type Layout = { width: number; height: number; wide: boolean };

/** `wide` is a tablet, or a phone on its side. */
export function useLayout(): Layout {
    const { width, height } = useWindowDimensions();
    return { width, height, wide: width >= 720 };
}
