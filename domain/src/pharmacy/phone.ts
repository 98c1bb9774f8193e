// The `max` metadata knows each country's number ranges. The smaller sets check little more than
// length, and pass numbers with a digit missing.
import {
  type CountryCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

export type PhoneProblem =
  | 'empty'
  | 'noDigits'
  | 'fax'
  | 'extraDigits'
  | 'letters'
  | 'noAreaCode'
  | 'noCountry'
  | 'tooShort'
  | 'tooLong'
  | 'unknown';

export type PhoneReading = { dialUri: string } | { problem: PhoneProblem };

const MAX_TYPED_PHONE_LENGTH = 120;

/** The longest international number, after a prefix such as 011. */
const MOST_DIGITS = 18;
const NORTH_AMERICA = '1';
const EXTENSION = /(?:[\s,;(-]*(?:extension|extn?|x|#)[\s.:=#]*|,+|;)(\d{1,6})#?\)?\.?$/i;
/** Words, then one run of digits and phone punctuation, then words. */
const ONE_NUMBER = /^([^\d+]*?)((?:\(?\+\s?)?\(?\d(?:[\d\s().\-/]*\d)?)(\D*)$/;
const NAMES_ANOTHER_NUMBER = /(?:\b(?:store|suite|ste|room|rm|unit|apt|box|rx)\b[\s.:#]*|#\s*)$/i;
const NORTH_AMERICAN_GROUPS = /(?:^|\D|1)\d{3}\D*\d{3}\D*\d{2}\D*\d{2}$/;
const VANITY = /^([^\d+]*(?:\+?1[\s.-]*)?\(?(\d{3})\)?[\d\s.-]*?)([a-z][a-z\s.-]*)$/i;
const TOLL_FREE = /^8(\d)\1$/;
const KEYPAD = '22233344455566677778889999';

/** A `tel:` address, or null when `typed` is not clearly one whole number. A comma pauses before an extension. */
export function toDialUri(typed: string, region: string): string | null {
  const reading = readPhone(typed, region);
  return 'dialUri' in reading ? reading.dialUri : null;
}

/** Like `toDialUri`, and says what is wrong. */
export function readPhone(typed: string, region: string): PhoneReading {
  if (typed.length > MAX_TYPED_PHONE_LENGTH) return { problem: 'tooLong' };
  const text = inPlainCharacters(typed);
  if (text === '') return { problem: 'empty' };
  if (!/\d/.test(text)) return { problem: 'noDigits' };
  if (/\bfax|^f\b/i.test(text)) return { problem: 'fax' };

  const extension = EXTENSION.exec(text);
  const main = extension ? text.slice(0, extension.index) : text;
  const country = countryOf(region);
  const inDigits = readNumber(main, country);
  const number = typeof inDigits === 'string' ? (readVanity(main, country) ?? inDigits) : inDigits;
  if (typeof number === 'string') return { problem: number };
  return { dialUri: `tel:${number.number}${extension ? `,${extension[1]}` : ''}` };
}

/** The number as it will be dialed. Typing this text again gives the same address. */
export function formatDialUri(dialUri: string, region: string): string {
  const [main = '', extension] = dialUri.replace('tel:', '').split(',');
  const number = parsePhoneNumberFromString(main);
  const isLocal = number?.country !== undefined && number.country === countryOf(region);
  const text = number?.format(isLocal ? 'NATIONAL' : 'INTERNATIONAL') ?? main;
  return extension ? `${text} ext. ${extension}` : text;
}

function countryOf(region: string): CountryCode | undefined {
  const code = region.toUpperCase();
  return isSupportedCountry(code) ? code : undefined;
}

function inPlainCharacters(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212\u30fc\u00b7\u2022]/g, '-')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => parseDigits(digit))
    .replace(/%2B/gi, '+')
    .replace(/%20|\s+/g, ' ')
    .trim();
}

function readNumber(text: string, country: CountryCode | undefined): PhoneNumber | PhoneProblem {
  const [, before = '', written, after = ''] = ONE_NUMBER.exec(text) ?? [];
  if (written === undefined) return /\d[a-z]\d|-[oil]\d/i.test(text) ? 'letters' : 'extraDigits';
  if (NAMES_ANOTHER_NUMBER.test(before)) return 'extraDigits';
  // A letter that touches the digits may stand for one of them.
  if (/[a-z]$/i.test(before) || /^[.-]?[a-z]/i.test(after)) return 'letters';
  const digitCount = parseDigits(written).length;
  if (digitCount > MOST_DIGITS || /\/\D*\d{1,2}$/.test(written)) return 'extraDigits';

  const isInternational = written.includes('+');
  if (!isInternational && !country) return 'noCountry';
  const options = { defaultCountry: country, extract: false };
  const candidate = written.replace(/^\(\+/, '+');
  const number = parsePhoneNumberFromString(candidate, options);
  if (!number) return digitCount < 7 ? 'tooShort' : 'unknown';

  const { length } = number.nationalNumber;
  if (number.countryCallingCode === NORTH_AMERICA) {
    if (length !== 10) return lengthProblemInNorthAmerica(length);
    return number.isValid() && NORTH_AMERICAN_GROUPS.test(written) ? number : 'unknown';
  }
  if (!number.isValid()) {
    const problem = validatePhoneNumberLength(candidate, options);
    return problem === 'TOO_SHORT' ? 'tooShort' : problem === 'TOO_LONG' ? 'tooLong' : 'unknown';
  }
  // A short number typed without the leading 0 is a local one, whose first digits would pass for an area code.
  const lacksPrefix = digitCount < parseDigits(number.formatNational()).length;
  return !isInternational && lacksPrefix && length < 9 ? 'noAreaCode' : number;
}

function lengthProblemInNorthAmerica(length: number): PhoneProblem {
  if (length === 7) return 'noAreaCode';
  if (length >= 14) return 'extraDigits';
  return length < 10 ? 'tooShort' : 'tooLong';
}

/** Reads "1-800-555-MEDS", but not a word that happens to follow too few digits, or an O typed for a zero. */
function readVanity(text: string, country: CountryCode | undefined): PhoneNumber | undefined {
  const [, digits = '', areaCode = '', word = ''] = VANITY.exec(text) ?? [];
  const letters = word.replace(/[^a-z]/gi, '');
  if (letters.length < 3 || /^[oilx]+$/i.test(letters)) return undefined;
  const signs = [TOLL_FREE.test(areaCode), !/\s/.test(digits.slice(-1) + word), word === word.toUpperCase()];
  if (signs.filter(Boolean).length < 2) return undefined;

  const keyed = letters.toUpperCase().replace(/./g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 65));
  const number = readNumber(digits.replace(/([\d)])[\s.-]+/g, '$1') + keyed, country);
  return typeof number !== 'string' && number.countryCallingCode === NORTH_AMERICA ? number : undefined;
}
