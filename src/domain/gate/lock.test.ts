import { afterWrongTry, secondsLocked } from './lock';

const at = '2027-01-06T13:00:00.000Z';
const after = (tries) =>
    Array.from({ length: tries }).reduce((state) => afterWrongTry(state, at), { failedCount: 0 });

test.each([
    [4, at, 0],
    [5, at, 60],
    [5, '2027-01-06T13:00:59.500Z', 1],
    [5, '2027-01-06T13:01:00.000Z', 0],
    [5, '2026-01-06T13:00:00.000Z', 0],
])('after %i wrong tries, at %s the gate is locked for %i seconds', (tries, when, seconds) => {
    expect(secondsLocked(after(tries), when)).toBe(seconds);
});
