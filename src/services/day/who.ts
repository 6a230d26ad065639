import { personalInserts } from '../../data/changes';
import { isDrill, type ChangeForm } from '../../domain/day/wish';
import type { ChangeKind } from '../../types/day';
import type { Standing } from './classroom';

/** Whom a change can reach. One that lasts the day includes a student who is out for only part of it. */
export function offeredFor(
    kind: ChangeKind,
    standings: readonly Standing[],
    given: readonly string[] = [],
): Standing[] {
    return standings.filter(
        ({ student, day, here }) =>
            given.includes(student.id) ||
            kind === 'absent' ||
            kind === 'backToUsual' ||
            (kind === 'insertNow' ? here : !day.away),
    );
}

/** Whom a change is for until staff choose: everyone, unless it is an absence or one student's need. */
export function usualStudents(
    kind: ChangeKind,
    { activity }: ChangeForm,
    offered: readonly Standing[],
    { given, selected }: { given?: readonly string[]; selected?: string },
): readonly string[] {
    const everyone = offered.map(({ student }) => student.id);
    const inserted = kind === 'insertNow' ? activity : undefined;
    if (inserted && isDrill(inserted)) return everyone;
    if (given) return given;
    if (kind === 'absent') return [];
    return inserted && personalInserts.includes(inserted.title)
        ? everyone.filter((id) => id === selected)
        : everyone;
}
