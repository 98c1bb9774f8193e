/** Imports run one way. Each layer lists the sibling folders that it must not reach into. */
const MOBILE = {
  theme: ['components', 'screens', 'navigation', 'store', 'api', 'tasks'],
  components: ['screens', 'navigation', 'store', 'api', 'tasks'],
  context: ['screens', 'navigation', 'store', 'api', 'tasks'],
  i18n: ['components', 'screens', 'navigation', 'store', 'api', 'tasks'],
  utils: ['screens', 'navigation', 'store', 'api', 'tasks'],
  navigation: ['api'],
  tasks: ['components', 'screens', 'navigation', 'api'],
  store: ['components', 'screens', 'navigation', 'tasks'],
  api: ['components', 'screens', 'navigation', 'tasks', 'store'],
  device: ['components', 'screens', 'navigation', 'tasks', 'store'],
};
const BACKEND = {
  routes: ['models'],
  middleware: ['routes'],
  jobs: ['routes', 'middleware'],
  services: ['routes', 'middleware'],
  wearables: ['routes', 'middleware'],
  models: ['routes', 'middleware', 'services', 'wearables', 'jobs'],
};

const upward = (folders) => ({
  regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`,
  message: 'Imports run one way: see docs/architecture.md.',
});
const NOTIFEE = { regex: '^@notifee/', message: 'Only device/notifier.ts imports notifee.' };
const ICON_ROOT = { regex: '^@expo/vector-icons$', message: 'The root adds every font. Import /Feather.' };
const OTHER_WORKSPACE = {
  regex: '^(@home-safety/(?!domain)|(\\.\\./)+(backend|mobile|website|e2e|bench)/)',
  message: 'Workspaces share code only through domain.',
};
const ON_PHONE = [NOTIFEE, ICON_ROOT, OTHER_WORKSPACE];

function restrict(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export const importRules = [
  restrict(
    ['domain/src/**/*.ts'],
    [OTHER_WORKSPACE, { regex: '^(node:|react|expo|axios|mongo)', message: 'domain does no I/O.' }],
  ),
  restrict(['website/src/**/*.{ts,tsx}'], [OTHER_WORKSPACE]),
  ...Object.entries(BACKEND).map(([layer, above]) =>
    restrict([`backend/${layer}/**/*.ts`], [OTHER_WORKSPACE, upward(above)]),
  ),
  restrict(['mobile/*.{ts,tsx}'], ON_PHONE),
  ...Object.entries(MOBILE).map(([layer, above]) =>
    restrict([`mobile/src/${layer}/**/*.{ts,tsx}`], [...ON_PHONE, upward(above)]),
  ),
  restrict(['mobile/src/device/notifier.ts'], [OTHER_WORKSPACE, upward(MOBILE.device)]),
  restrict(
    ['mobile/src/screens/**/*.{ts,tsx}'],
    [
      ...ON_PHONE,
      upward(['api', 'tasks']),
      { ...upward(['navigation']), allowTypeImports: true, message: 'Screens import only route types.' },
      {
        regex: '^react-native(-gesture-handler)?$',
        importNamePattern: '^(Text|TextInput|Pressable|Touchable.*|Button|Switch|Alert)$',
        allowTypeImports: true,
        message: 'Use the kit: it applies the theme, the text scale and the double-tap guard.',
      },
    ],
  ),
];
