/** Animals offered in turn to new students, so that a child who cannot read can find themselves at once. */
export const starterAvatars =
    '1F98A 1F422 1F42C 1F981 1F430 1F427 1F438 1F989 1F43C 1F98B 1F419 1F436 1F41D 1F418 1F433 1F42F'
        .split(' ')
        .map((code) => `emoji:${code}`);
