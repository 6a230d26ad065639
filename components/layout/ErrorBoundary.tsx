import { Component, type ReactNode } from 'react';

import { messageOf } from '@/src/domain/text/words';

type Props = { fallback: (message: string, retry: () => void) => ReactNode; children: ReactNode };
type State = { message?: string };

// React offers error boundaries only as classes.
export default class ErrorBoundary extends Component<Props, State> {
    state: State = {};

    static getDerivedStateFromError(error: unknown): State {
        return { message: messageOf(error) };
    }

    render(): ReactNode {
        const { message } = this.state;
        if (message === undefined) return this.props.children;
        return this.props.fallback(message, () => this.setState({ message: undefined }));
    }
}
