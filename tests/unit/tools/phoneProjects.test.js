import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, readdirSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '../../../model/foods/names.js';
import { PROJECT_DIR } from '../../../tools/lib/expo.js';
import { scratchPath } from '../backup/diaries.js';

test('the generated phone projects have a scene and a name in each language, ask for little and keep out of cloud backup', (t) => {
  const cwd = dirname(scratchPath(t));
  for (const path of ['app.json', 'package.json', 'assets/icons', 'locales']) {
    cpSync(join(PROJECT_DIR, path), join(cwd, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIR, 'node_modules'), join(cwd, 'node_modules'));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd,
    env,
    stdio: 'pipe',
    timeout: 120000,
  });
  const read = (...path) => readFileSync(join(cwd, ...path), 'utf8');

  const app = readdirSync(join(cwd, 'ios'))
    .find((name) => name.endsWith('.xcodeproj'))
    .split('.')[0];
  const plist = read('ios', app, 'Info.plist');
  assert.match(
    plist,
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>\w*ExpoAppSceneDelegate/,
  );
  assert.doesNotMatch(plist, /UsageDescription/);

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  const permissions = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)];
  const asked = permissions.filter(([, , rest]) => !rest.includes('tools:node="remove"')).map(([, name]) => name);
  assert.deepEqual(asked.sort(), ['INTERNET', 'VIBRATE']);

  assert.match(manifest, /android:label="@string\/app_name"/);
  const resources = (...path) => read('android/app/src/main/res', ...path);
  for (const code of LANGUAGES.filter((language) => language !== 'en')) {
    const name = JSON.parse(read('locales', code, 'appName.json')).ios.CFBundleDisplayName;
    assert.equal(
      read('ios', app, `Supporting/${code}.lproj/InfoPlist.strings`).replaceAll('"', '').trim(),
      `CFBundleDisplayName = ${name};`,
    );
    assert.match(resources(`values-b+${code}/strings.xml`), new RegExp(`name="app_name">"?${name}"?<`));
    assert.match(/CFBundleLocalizations[^]*?<\/array>/.exec(plist)[0], new RegExp(`>${code}<`));
    assert.match(resources('xml/locales_config.xml'), new RegExp(`"${code}"`));
  }
});
