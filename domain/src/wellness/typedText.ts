// The code point of zero in each script whose digits phone keyboards offer.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0,
];
const FULL_WIDTH = { first: 0xff01, last: 0xff5e, offset: 0xfee0 };

const MARKS: Record<string, string> = {
  '٫': '.',
  '。': '.',
  '،': ',',
  '٬': "'",
  '’': "'",
  '−': '-',
  '–': '-',
  '⁄': '/',
  '¼': ' 1/4',
  '½': ' 1/2',
  '¾': ' 3/4',
};

// Zero-width and direction marks come along when a number is copied from another app.
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

function toAscii(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= FULL_WIDTH.first && code <= FULL_WIDTH.last)
    return String.fromCharCode(code - FULL_WIDTH.offset);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? (MARKS[character] ?? character) : String(code - zero);
}

/** Lower case, ASCII digits and single spaces. Unicode's own folding would turn "7½" into "71/2". */
export function plainTyped(typed: string): string {
  return Array.from(typed.replace(INVISIBLE, ''), toAscii).join('').replace(/\s+/g, ' ').trim().toLowerCase();
}
