import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import Button from '@/components/controls/Button';
import ErrorBoundary from '@/components/layout/ErrorBoundary';
import Trouble from '@/components/layout/Trouble';
import SpareTalk from '@/components/talk/SpareTalk';
import { useNav } from '@/hooks/useNav';
import type { Routes } from '@/src/types/routes';

type Props = { children: ReactNode };

const waysOn: { route: keyof Routes; title: string }[] = [
    { route: 'Talk', title: 'Talk' },
    { route: 'PinGate', title: 'Caregiver Mode' },
    { route: 'Settings', title: 'Settings and backup' },
];

/** One screen's failure leaves the others working, and always offers a way to them. */
export default function ScreenGuard({ children }: Props): ReactElement {
    const nav = useNav();
    const { name } = useRoute();
    const fallback = (message: string, retry: () => void): ReactElement => (
        <Trouble message={message} onRetry={retry}>
            {nav.canGoBack() && <Button large kind="secondary" title="Back" onPress={() => nav.goBack()} />}
            {waysOn
                .filter(({ route }) => route !== name && nav.getState().routeNames.includes(route))
                .map(({ route, title }) => (
                    <Button
                        key={route}
                        large
                        kind="secondary"
                        title={title}
                        onPress={() => nav.navigate(route as never)}
                    />
                ))}
        </Trouble>
    );
    const spareTalk = (): ReactElement => <SpareTalk onBack={() => nav.goBack()} />;
    return <ErrorBoundary fallback={name === 'Talk' ? spareTalk : fallback}>{children}</ErrorBoundary>;
}
