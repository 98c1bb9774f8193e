/** Equal for names that differ only in capitals, accents, punctuation or spacing. */
export function nameKey(name: string): string {
  return plainLetters(name)
    .replace(/'/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Lower case, without accents, and with the phone's curly apostrophe made straight. */
export function plainLetters(text: string): string {
  return text
    .replace(/[‘’`´ʼ]/g, "'")
    .replace(/[®™©]/g, ' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

const JOINING_WORDS = /^(?:AND|WITH|FOR|OF|IN)$/;
const ABBREVIATIONS = /^(?:[A-Z]{1,2}|[^AEIOUY]+|HFA|ODT|USP)$/;

/** Labels often spell names in capitals, which are hard to read. Abbreviations such as PM and XR keep theirs. */
export function readableName(name: string): string {
  if (name !== name.toUpperCase()) return name.charAt(0).toUpperCase() + name.slice(1);
  return name.replace(/[A-Z][A-Z']*/g, (word) => {
    if (JOINING_WORDS.test(word)) return word.toLowerCase();
    return ABBREVIATIONS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** Whether a name lists several ingredients. */
export function namesSeveral(name: string): boolean {
  return /,|[a-z] ?\/ ?[a-z]| and | with /i.test(name);
}
