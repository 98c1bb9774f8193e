// Generates the native projects in a temporary folder and reads them as text. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const mobile = path.resolve(__dirname, '../..');
const expo = path.dirname(require.resolve('expo/package.json'));
const copy = realpathSync(mkdtempSync(path.join(tmpdir(), 'home-safety-prebuild-')));
const read = (file) => readFileSync(path.join(copy, file), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/HomeSafety/Info.plist');

beforeAll(() => {
  for (const part of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(mobile, part), path.join(copy, part), { recursive: true });
  }
  symlinkSync(path.dirname(expo), path.join(copy, 'node_modules'));
  const command = [
    path.join(expo, 'bin/cli'),
    'prebuild',
    '--no-install',
    '--template',
    path.join(expo, 'template.tgz'),
  ];
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, command, { cwd: copy, env, stdio: 'pipe' });
}, 240_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('the Android project', () => {
  it('asks only for what the app uses', () => {
    const asked = [...manifest().matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(.*)/g)];
    const named = (removed) =>
      asked
        .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
        .map(([, name]) => name)
        .sort();
    expect(named(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      // The camera needs these two before Android 10.
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(named(true)).toEqual([
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'USE_FULL_SCREEN_INTENT',
    ]);
  });

  it('allows no backup and no plain HTTP', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).not.toContain('usesCleartextTraffic="true"');
  });

  it('can see the dialer and a maps app', () => {
    expect(manifest()).toMatch(/<queries>[^]*scheme="tel"[^]*scheme="geo"[^]*<\/queries>/);
  });

  it('has room for years of records', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });

  it("finds notifee's library and the notification icon", () => {
    const [{ url }] = JSON.parse(
      /^android\.extraMavenRepos=(.*)$/m.exec(read('android/gradle.properties'))[1],
    );
    expect(existsSync(path.resolve(copy, 'android/app', url, 'app/notifee/core'))).toBe(true);
    expect(read('android/app/src/main/res/drawable/ic_notification.xml')).toContain('android:pathData="M');
  });
});

describe('the iOS project', () => {
  it('asks only for what the app uses', () => {
    expect(
      infoPlist()
        .match(/NS\w+(?=UsageDescription)/g)
        .sort(),
    ).toEqual([
      'NSCamera',
      // The development client's, which it strips from release builds.
      'NSLocalNetwork',
      'NSLocationWhenInUse',
      'NSPhotoLibrary',
    ]);
  });

  it('may remind during a Focus mode', () => {
    expect(read('ios/HomeSafety/HomeSafety.entitlements')).toContain('usernotifications.time-sensitive');
  });

  it('may run the background task, but not follow the location', () => {
    expect(infoPlist()).toContain('com.expo.modules.backgroundtask.processing');
    expect(infoPlist()).toContain('<string>processing</string>');
    expect(infoPlist()).not.toContain('<string>location</string>');
  });
});

it('builds without a Sentry account', () => {
  expect(read('android/app/build.gradle') + read('ios/HomeSafety.xcodeproj/project.pbxproj')).not.toMatch(
    /sentry/i,
  );
});
