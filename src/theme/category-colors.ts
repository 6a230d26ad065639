/** The colors that a category of cards can have. Each is light enough to carry navy text. */
export const categoryColors = {
    Yellow: '#F9DD72',
    Blue: '#A9D3F5',
    Pink: '#F7BCD2',
    Orange: '#FAC590',
    Purple: '#D3C2F2',
    Teal: '#9FDDD6',
    Green: '#B7E0A0',
    Gray: '#D3D8DF',
};
