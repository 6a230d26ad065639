import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Picture from '../pictures/Picture';

type Props = { uri: string; most: number };

/** A picture as large as the room that its neighbours leave. */
export default function FittedPicture({ uri, most }: Props): ReactElement {
    const [size, setSize] = useState(0);
    return (
        <View
            style={[styles.room, { maxHeight: most }]}
            onLayout={({ nativeEvent: { layout } }) => {
                // A screen that is covered measures 0 on the web.
                if (layout.width) setSize(Math.floor(Math.min(layout.width, layout.height)));
            }}
        >
            <View style={styles.picture}>
                <Picture uri={uri} size={size} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    room: {
        flexGrow: 1,
        alignSelf: 'stretch',
        minHeight: 80,
        alignItems: 'center',
        justifyContent: 'center',
    },
    picture: { position: 'absolute' },
});
