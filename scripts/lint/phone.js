const NOT_ON_HERMES = [
  {
    selector: 'CallExpression > MemberExpression[property.name=/^(toSorted|toReversed|toSpliced)$/]',
    message: 'Hermes lacks it. Copy the array first.',
  },
  {
    selector: 'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    message: 'Hermes lacks it.',
  },
  {
    selector:
      'MemberExpression:matches([object.name="Intl"], [property.name=/^toLocale(Date|Time)?String$/])',
    message: "Hermes's Intl differs from Node's. Use date-fns or the string table.",
  },
];

const COLOR = String.raw`/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\(.*)$/i`;
const WORDS = '/[A-Za-z]{2}/';
const SHOWN_PROPS = '/^(title|label|hint|message|placeholder|accessibility(Label|Hint)|aria-label)$/';

const TOKENS_ONLY = [{ selector: `Literal[value=${COLOR}]`, message: 'Colors come from the theme.' }];
const KIT_ONLY = [
  { selector: 'Property[key.name="fontSize"] > Literal', message: 'Font sizes come from the kit.' },
  {
    selector: [
      `JSXText[value=${WORDS}]`,
      `JSXElement > JSXExpressionContainer > Literal[value=${WORDS}]`,
      `JSXAttribute[name.name=${SHOWN_PROPS}] > Literal[value=${WORDS}]`,
    ].join(', '),
    message: 'Words come from the string table.',
  },
];

const NO_CLOCK = {
  selector: [
    'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
  ].join(', '),
  message: 'In domain the time is an argument.',
};

const forbid = (files, ...syntax) => ({ files, rules: { 'no-restricted-syntax': ['error', ...syntax] } });

export const phoneRules = [
  forbid(['domain/src/**'], ...NOT_ON_HERMES, NO_CLOCK),
  forbid(['mobile/src/**'], ...NOT_ON_HERMES),
  forbid(['mobile/src/components/**'], ...NOT_ON_HERMES, ...TOKENS_ONLY),
  forbid(['mobile/src/{screens,navigation}/**'], ...NOT_ON_HERMES, ...TOKENS_ONLY, ...KIT_ONLY),
];
