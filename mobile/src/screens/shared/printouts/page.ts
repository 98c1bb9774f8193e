export interface PrintoutItem {
  title: string;
  lines?: readonly string[];
  /** Draws an empty box to tick by hand. */
  checkbox?: boolean;
}

/** Plain text only: every value is escaped. */
export interface Printout {
  title: string;
  subtitle?: string;
  sections: readonly { heading?: string; items: readonly PrintoutItem[] }[];
  footer?: string;
}

// Black on white whatever the theme, since it is for paper.
const STYLE = `
@page { margin: 48pt; }
body { margin: 0; color: black; background: white; font: 20pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 32pt; }
h2 { margin: 22pt 0 0; padding-bottom: 4pt; border-bottom: 2pt solid; font-size: 24pt; break-after: avoid; }
h3 { margin: 0; font-size: 22pt; }
p { margin: 0; white-space: pre-line; }
ul { margin: 0; padding: 0; list-style: none; }
li { display: flex; gap: 14pt; padding: 10pt 0; border-bottom: 1pt solid gray; break-inside: avoid; }
.box { flex: none; width: 22pt; height: 22pt; margin-top: 2pt; border: 2pt solid; border-radius: 4pt; }
footer { margin-top: 22pt; }`;

function tag(name: string, text: string | undefined): string {
  if (!text) return '';
  return `<${name}>${text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)}</${name}>`;
}

function itemHtml({ title, lines = [], checkbox }: PrintoutItem): string {
  const words = tag('h3', title) + lines.map((line) => tag('p', line)).join('');
  return `<li>${checkbox ? '<div class="box"></div>' : ''}<div>${words}</div></li>`;
}

/** One large-type page that loads nothing and runs nothing. */
export function printoutHtml({ title, subtitle, sections, footer }: Printout): string {
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `${tag('title', title)}<style>${STYLE}</style></head><body>`,
    tag('h1', title),
    tag('p', subtitle),
    ...sections.map(({ heading, items }) => `${tag('h2', heading)}<ul>${items.map(itemHtml).join('')}</ul>`),
    tag('footer', footer),
    '</body></html>',
  ].join('');
}
