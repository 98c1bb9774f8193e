import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDialUri, readPhone, toDialUri } from '../../src';

const MAIN = 'tel:+12125550142';

describe('toDialUri', () => {
  it.each([
    '2125550142',
    '212-555-0142',
    '(212) 555-0142',
    '(212)555-0142',
    '212.555.0142',
    '212/555-0142',
    ' 212 555 01 42 \n',
    '1-212-555-0142',
    '1 (212) 555-0142',
    '12125550142',
    '+1 212 555 0142',
    '(+1) 212 555 0142',
    '011 1 212 555 0142',
    'tel:+12125550142',
    'tel:%2B1%20212%20555%200142',
    'Phone: (212) 555-0142.',
    'Ph. 212-555-0142',
    'Phone #: 212-555-0142',
    'Call Main Street Pharmacy at 212-555-0142',
    '212-555-0142 (pharmacy desk)',
    '212-555-0142 ask for Max',
    '212\u2011555\u20130142',
    '\u202a+1\u00a0(212)\u00a0555\u20110142\u202c',
    '２１２－５５５－０１４２',
    '٢١٢٥٥٥٠١٤٢',
    '۲۱۲-۵۵۵-۰۱۴۲',
  ])('dials %j', (typed) => {
    expect(toDialUri(typed, 'US')).toBe(MAIN);
  });

  it.each([
    ' ext. 3',
    ' Ext 3',
    ', ext. 3',
    ' extension 3',
    'x3',
    ' x 3',
    ' (ext. 3)',
    '#3',
    ' #3',
    ',3',
    ',,3',
    ';3',
    ';ext=3',
  ])('pauses before the extension in %j', (extension) => {
    expect(toDialUri(`(212) 555-0142${extension}`, 'US')).toBe(`${MAIN},3`);
  });

  it.each([
    ['1-800-555-MEDS', 'tel:+18005556337'],
    ['1-800-555-meds', 'tel:+18005556337'],
    ['(800) 555 MEDS', 'tel:+18005556337'],
    ['1-800-SHOP-CVS', 'tel:+18007467287'],
    ['1-800-4-CANCER', 'tel:+18004226237'],
    ['212-555-CARE', 'tel:+12125552273'],
    ['1-800-555-MEDS ext 2', 'tel:+18005556337,2'],
  ])('keys in the letters of %j', (typed, uri) => {
    expect(toDialUri(typed, 'US')).toBe(uri);
  });

  it.each([
    ['', 'empty'],
    ['ask at the desk', 'noDigits'],
    ['555-0142', 'noAreaCode'],
    ['310-0142', 'noAreaCode'],
    ['911', 'tooShort'],
    ['212-555-014', 'tooShort'],
    ['212-555-014 ext 2', 'tooShort'],
    ['212-555 main', 'tooShort'],
    ['212-555-0142 3', 'tooLong'],
    ['21255501423', 'tooLong'],
    ['212-555-0142 or 212-555-0143', 'extraDigits'],
    ['212-555-0142 / 212-555-0143', 'extraDigits'],
    ['212-555-0142, 2125550143', 'extraDigits'],
    ['212-555-0142\n212-555-0143', 'extraDigits'],
    ['212-555-0142/43', 'extraDigits'],
    ['212-555-0142 press 2', 'extraDigits'],
    ['212-555-0142 ext 3 ext 4', 'extraDigits'],
    ['Store #212 555-0142', 'extraDigits'],
    ['Rx 2125550142', 'extraDigits'],
    ['Fax: 212-555-0142', 'fax'],
    ['212-555-O142', 'letters'],
    ['212-555-014O', 'letters'],
    ['212-555-XXXX', 'letters'],
    ['1-800-555-MED', 'letters'],
    ['1-800-555-MEDICINE', 'letters'],
    ['555-2345 212 Main Street', 'unknown'],
    ['123-456-7890', 'unknown'],
    ['000-000-0000', 'unknown'],
    ['*67 212-555-0142', 'tooLong'],
    ['2'.repeat(500), 'tooLong'],
  ])('refuses %j as %s', (typed, problem) => {
    expect(readPhone(typed, 'US')).toEqual({ problem });
    expect(toDialUri(typed, 'US')).toBeNull();
  });

  it.each([
    ['020 7946 0958', 'GB', 'tel:+442079460958'],
    ['+44 (0)20 7946 0958', 'US', 'tel:+442079460958'],
    ['011 44 20 7946 0958', 'US', 'tel:+442079460958'],
    ['020 7946 095', 'GB', null],
    ['7946 0958', 'GB', null],
    ['020 7946 0958', 'US', null],
    ['030 / 23125000', 'DE', 'tel:+493023125000'],
    ['30231250', 'DE', null],
    ['01 99 00 12 34', 'FR', 'tel:+33199001234'],
    ['(02) 5550 1234', 'AU', 'tel:+61255501234'],
    ['416-555-0142', 'ca', 'tel:+14165550142'],
    ['+1 212 555 0142', 'GB', MAIN],
    ['+1 212 555 0142', '', MAIN],
    ['212 555 0142', 'ZZ', null],
  ])('reads %j in %j as %s', (typed, region, uri) => {
    expect(toDialUri(typed, region)).toBe(uri);
  });

  it('gives only a plain tel: address, which reads back as itself in any region', () => {
    const part = fc.constantFrom(
      '212',
      '555',
      '0142',
      '+44 20 7946 0958',
      '212-555-0142',
      '1',
      '+',
      ' ',
      '-',
      '(',
      ')',
      'x',
      ',',
      '#',
      '*',
      'MEDS',
      '?a=',
    );
    const typed = fc.oneof(
      fc.array(part, { maxLength: 6 }).map((parts) => parts.join('')),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(typed, fc.constantFrom('US', 'GB', 'DE', 'CA', ''), (text, region) => {
        const uri = toDialUri(text, 'US');
        if (uri === null) return;
        expect(uri).toMatch(/^tel:\+\d{7,15}(,\d{1,6})?$/);
        expect(toDialUri(formatDialUri(uri, region), region)).toBe(uri);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

it('shows a number as it will be dialed', () => {
  expect(formatDialUri(`${MAIN},3`, 'US')).toBe('(212) 555-0142 ext. 3');
  expect(formatDialUri(MAIN, 'GB')).toBe('+1 212 555 0142');
});
