// Generates both native projects in a scratch folder, and reads them as a compiler or a store would.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { ROOT, runExpo } from '../../scripts/tools.js';
import { scratchFolder } from '../../server/testing/scratchFolder.js';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PLIST = 'ios/BobsGym/Info.plist';
const ACTIVITY = 'android/app/src/main/java/test/gym/app/MainActivity.kt';

const project = scratchFolder();
const generated = (path) => readFileSync(join(project, path), 'utf8');
const allIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const ASKED_FOR = /<uses-permission(?![^>]*"remove")[^>]*? android:name="([^"]+)"/g;
const REMOVED = /<uses-permission android:name="([^"]+)"[^>]*"remove"/g;

before(() => {
  for (const name of ['app.config.js', 'package.json', 'assets', 'constants', 'plugins']) {
    cpSync(join(ROOT, 'mobile', name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  runExpo(['prebuild', project, '--no-install'], { APP_NAME: 'Bob’s Gym', APP_ID: 'test.gym.app' });
});

test('iOS starts through a scene, as Xcode 27 demands', () => {
  assert.match(
    generated(PLIST),
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  assert.doesNotMatch(generated('ios/BobsGym/AppDelegate.swift'), /startReactNative/);
});

test('iOS asks for Health alone: no microphone, background mode, shared files or push', () => {
  assert.deepEqual(allIn(generated(PLIST), /<key>(\w+UsageDescription)</g), [
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
  ]);
  assert.doesNotMatch(generated(PLIST), /UIBackgroundModes|UIFileSharingEnabled|DocumentsInPlace/);
  assert.deepEqual(allIn(generated('ios/BobsGym/BobsGym.entitlements'), /<key>([^<]+)</g), [
    'com.apple.developer.healthkit',
  ]);
});

test('Android gains no microphone, background or storage permission, from any package', () => {
  const { dependencies } = JSON.parse(generated('package.json'));
  // Gradle merges each package's own manifest into the app's.
  const manifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(project, path)));
  const asked = [MANIFEST, ...manifests].flatMap((path) => allIn(generated(path), ASKED_FOR));
  const removed = allIn(generated(MANIFEST), REMOVED);

  const merged = [...new Set(asked)].filter((name) => !removed.includes(name));
  assert.deepEqual(merged.map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
  ]);
  assert.doesNotMatch(generated(MANIFEST), /<service/);
});

test('both of Health Connect’s privacy actions reach the app as a link, open or closed', () => {
  const activity = generated(ACTIVITY);
  const actions = allIn(generated(MANIFEST), /<action android:name="([^"]*PERMISSION[^"]*)"/g);
  assert.equal(actions.length, 2);
  for (const action of actions) assert.ok(activity.includes(`"${action}"`), action);
  assert.match(activity, /fun onCreate\(.*\{\s*linkToPrivacy\(intent\)/);
  assert.match(activity, /fun onNewIntent\(.*\{\s*linkToPrivacy\(intent\)\s*super\.onNewIntent/);
});

test('APP_NAME is the name under the icon on both', () => {
  assert.match(generated(PLIST), /CFBundleDisplayName<\/key>\s*<string>Bob’s Gym</);
  assert.match(generated('android/app/src/main/res/values/strings.xml'), /"app_name">Bob’s Gym</);
});
