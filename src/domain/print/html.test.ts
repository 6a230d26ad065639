import fc from 'fast-check';

import { toBase64 } from './base64';
import { escapeHtml, pdfFileName, printPage, safeFileName } from './html';

test('a title stays text', () => {
    expect(escapeHtml(`<b a="1">'&`)).toBe('&lt;b a=&quot;1&quot;&gt;&#39;&amp;');
    const page = printPage({ title: '</title><script>', css: '', body: '', paper: 'a4' });
    expect(page).toContain('<title>&lt;/title&gt;&lt;script&gt;</title>');
    expect(page).toContain('size: A4');
});

test.each([
    ['Zoë 李 2027-01-04.csv', 'Zoë 李 2027-01-04.csv'],
    ['../../Ari/Bo: "week" #1?.pdf', 'Ari Bo week 1.pdf'],
    ['///.zip', 'Export.zip'],
    ['', 'Export'],
])('the file name %j becomes %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

test('any PDF name is short, visible, in no folder, and has one extension', () => {
    expect(pdfFileName('Week.pdf')).toBe('Week.pdf');
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' }), (name) => {
            expect(pdfFileName(name)).toMatch(/^[^./\\][^/\\]*\.pdf$/);
            expect(Buffer.byteLength(pdfFileName(name))).toBeLessThan(255);
        }),
        { seed: 1, numRuns: 40 },
    );
});

test('base64 agrees with Node across chunks', () => {
    const bytes = Uint8Array.from({ length: 20_001 }, (_, index) => index * 7);
    expect(toBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});
