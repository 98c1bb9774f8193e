/** A place where a label's text starts anew. `bold` characters from there are its own heading or lead-in. */
export interface TextBreak {
  at: number;
  style: 'question' | 'numbered' | 'item' | 'unmarkedItem' | 'text';
  bold: number;
}

const TITLE =
  /^(?:\d{1,2}(?:\.\d{1,2})?\.? )?(?:medication guide|patient (?:package insert|counseling information|information)|information for patients|boxed warning|purposes?|uses|indications? (?:and|&) usage|warnings(?: and precautions)?|contraindications|precautions|drug interactions|overdosage|geriatric use|dosage (?:and|&) administration|directions)\b:?(?= |$)/gim;
const QUESTION =
  /(?:What|Who|How|When|Where|Why|Which|Can|Is|Are|Does|Should|Will) (?:(?! (?:What|Who|How) )[^.?:•\n]){3,160}\?/g;
const BULLET = /[•●○∙・➤✓✔■▪◦]|·(?= )/g;
const NUMBERED = /\b(\d{1,2})\.\d{1,2} (?=[A-Z][a-z])/g;
const TITLE_CASE =
  /^[\d.]+ (?:(?:[A-Z][\w'’/,-]*|\([A-Z]+\)|and|of|in|with|for|to|or|on|the) ){1,14}(?=[A-Z])/;
const DRUG_FACTS =
  /Allergy alert:?|(?:[A-Z][a-z]+ (?:[a-z]+ ){0,3})warning:|Reye[’']s syndrome:?|Do not use\b|Ask a doctor (?:or pharmacist )?before use|When using this product|Stop use and ask a (?:doctor|dentist)|If pregnant or breast[- ]?feeding|Keep out of (?:the )?reach of children/g;
const CAPITALS_WARNING = /WARNINGS?:?(?: [A-Z][A-Z,;/&-]+(?= |$))+/g;
// Lists lose their last full stop in openFDA, so a sentence can begin straight after a lower-case word.
const UNMARKED_SENTENCE =
  /[a-z)] (?=(?:If|The|These|This|There|Do not|Tell|Call|Ask|Talk|Take|Stop|Keep|Get|Know|You|Your|Some|Especially|Before) [a-z])/g;
const LOST_LIST = /\b(if you:?|if:?|and:) (?:you )?(?:are|have|take|[a-z ]+ applies) [^.•\n]+/g;
// Never before "take …" or "have 3 …": on a line of their own, those risks would read as instructions.
const LOST_ITEM = / (?=(?:you (?:are|have)|are|have(?! \d)|plan to) )/g;
const LEADS_ON =
  /,$|\b(?:your|these|those|what) \w+$|\b(?:you|they|who|which|that|and|or|but|and\/or|if|unless|when|while|until|because|before|after|as|to|not|never|ever|also|now|may|might|can|should|must|will|do|how|what|whether|sure|think|know|time|medicines?|drugs?|symptoms)$/i;
const CROSS_REFERENCE = /\b(?:see|section|sections|table|figure|called|and|to|of|in)\W*$/i;

/** In order of position. Text inside brackets or quotation marks is never broken. */
export function findBreaks(text: string): TextBreak[] {
  const found = new Map<number, TextBreak>();
  const inHeadings = new Set<number>();
  const add = (at: number, style: TextBreak['style'], bold = 0): void => {
    if (found.has(at) || inHeadings.has(at)) return;
    found.set(at, { at, style, bold });
    for (let inside = at + 1; inside < at + bold; inside++) inHeadings.add(inside);
  };
  const each = (pattern: RegExp): RegExpExecArray[] =>
    [...text.matchAll(pattern)].filter(({ index }) => standsAlone(text, index));

  for (const { index, 0: title } of text.matchAll(TITLE)) add(index, 'text', title.length);
  for (const { index, 0: question } of each(QUESTION)) {
    add(index, 'question', question.length);
    add(skipSpace(text, index + question.length), 'text');
  }
  const sectionNumber = /^\d{1,2}(?=\.? )/.exec(text)?.[0];
  for (const { index, 1: number } of each(NUMBERED)) {
    if (number !== sectionNumber) continue;
    const title = TITLE_CASE.exec(text.slice(index, index + 200))?.[0] ?? '';
    add(index, 'numbered', title.replace(/(?: \S+ [a-z]+)? $/, '').length);
  }
  for (const { index } of text.matchAll(BULLET)) add(index, 'item');
  for (const { index, 0: lead } of [...each(CAPITALS_WARNING), ...each(DRUG_FACTS)]) {
    if (!new RegExp(`(?:${BULLET.source})\\s?$`).test(text.slice(Math.max(0, index - 2), index)))
      add(index, 'text', lead.length);
  }
  for (const { index } of text.matchAll(UNMARKED_SENTENCE)) {
    if (standsAlone(text, index + 2)) add(index + 2, 'text');
  }
  for (const at of lostListItems(text)) if (standsAlone(text, at)) add(at, 'unmarkedItem');
  for (const { index } of text.matchAll(/\n/g)) add(index + 1, 'text');
  add(0, 'text');
  return [...found.values()].sort((a, b) => a.at - b.at);
}

// "…if you: have liver problems are pregnant" was a list. A break is made only before a verb that the word
// before it cannot lead to, so "unless you have a heart valve" stays whole. No bullet is added.
function lostListItems(text: string): number[] {
  return [...text.matchAll(LOST_LIST)].flatMap(({ index, 0: list, 1: opener = '' }) => {
    const gaps = [...list.matchAll(LOST_ITEM)].map((gap) => gap.index);
    const later = gaps.filter((gap) => gap > opener.length && !LEADS_ON.test(list.slice(0, gap).slice(-30)));
    const first = later.length > 0 && gaps.includes(opener.length) ? [opener.length] : [];
    return [...first, ...later].map((gap) => index + gap + 1);
  });
}

function skipSpace(text: string, at: number): number {
  return text[at] === ' ' ? at + 1 : at;
}

function standsAlone(text: string, at: number): boolean {
  if (at === 0) return true;
  const before = text.slice(Math.max(0, at - 120), at);
  return /\s$/.test(before) && !isEnclosed(before) && !CROSS_REFERENCE.test(before.slice(-12));
}

/** Whether text that follows `before` is inside brackets or quotation marks. */
export function isEnclosed(before: string): boolean {
  return /\([^)]*$|\[[^\]]*$|“[^”]*$|(?:^|\s)"\s?$/.test(before);
}
