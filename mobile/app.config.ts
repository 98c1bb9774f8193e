import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Home Safety',
  slug: 'home-safety',
  scheme: 'homesafety',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
