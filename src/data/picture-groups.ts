/** The picker's groups. Each gathers groups of the vocabulary and of the emoji library. */
export const pictureGroups = [
    { title: 'School', groups: ['school'] },
    { title: 'Core words', groups: ['core'] },
    { title: 'Actions', groups: ['actions'] },
    { title: 'Feelings', groups: ['feelings', 'faces'] },
    { title: 'Food', groups: ['food'] },
    { title: 'People', groups: ['people'] },
    { title: 'Places', groups: ['places'] },
    { title: 'Play and rewards', groups: ['rewards', 'play'] },
    { title: 'Animals and nature', groups: ['nature'] },
    { title: 'Things', groups: ['things'] },
    { title: 'Signs', groups: ['signs'] },
] as const;

export type PictureGroup = (typeof pictureGroups)[number]['title'];
