import { telLink } from './tel';

test.each([
    ['(203) 555-0142', 'tel:2035550142'],
    ['+44 20 7946 0958', 'tel:+442079460958'],
    ['203.555.0142 ext. 12', 'tel:2035550142,12'],
    ['555-0142?body=hello', 'tel:5550142'],
    ['ask the office', undefined],
])('%s is dialled as %s', (phone, link) => expect(telLink(phone)).toBe(link));
