// Builds what a phone would run, without a phone's SDK: the Hermes bundles and the native projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const MAX_BUNDLE_MB = 5.6;
const ROOT = resolve(import.meta.dirname, '..');
const APP = join(ROOT, 'mobile');

function expo(cwd: string, ...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1', CI: '1' };
  execFileSync('npx', ['expo', ...args], { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkBundles(out: string) {
  expo(APP, 'export', '-p', 'ios', '-p', 'android', '--output-dir', out);
  const sizes = ['ios', 'android'].map((platform) => {
    const folder = join(out, '_expo/static/js', platform);
    const bundles = readdirSync(folder).filter((name) => name.endsWith('.hbc'));
    assert.ok(bundles.length > 0, `No Hermes bundle for ${platform}`);
    const mb = bundles.reduce((sum, name) => sum + statSync(join(folder, name)).size, 0) / 1e6;
    console.log(`${platform} Hermes bundle: ${mb.toFixed(2)} MB (target: under ${MAX_BUNDLE_MB} MB)`);
    return mb;
  });
  assert.ok(Math.max(...sizes) < MAX_BUNDLE_MB, `A bundle is ${MAX_BUNDLE_MB} MB or more`);
}

function checkIos(project: string) {
  const plist = readFileSync(join(project, 'ios/CityStories/Info.plist'), 'utf8');
  const modes = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist)?.[1] ?? '';
  assert.match(modes, /<string>audio<\/string>/);
  assert.doesNotMatch(modes, /location/);
  assert.match(plist, /NSLocationWhenInUseUsageDescription/);
  assert.doesNotMatch(plist, /NSMicrophone|NSLocationAlways|NSMotion/);
  console.log('ios: background audio; no microphone, background location or motion');
}

function checkAndroid(project: string) {
  const manifest = readFileSync(join(project, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const asked = (manifest.match(/<uses-permission [^>]*>/g) ?? [])
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .join('\n');
  assert.match(asked, /FOREGROUND_SERVICE_MEDIA_PLAYBACK/);
  assert.match(manifest, /foregroundServiceType="mediaPlayback"/);
  assert.doesNotMatch(asked, /RECORD_AUDIO|BACKGROUND_LOCATION|SERVICE_LOCATION|ACTIVITY_RECOGNITION/);
  console.log('android: background audio; no microphone, background location or motion');
}

const out = mkdtempSync(join(tmpdir(), 'city-stories-native-'));
// Prebuild rewrites package.json, so it runs on a copy, kept where it still finds node_modules.
mkdirSync(join(ROOT, '.cache'), { recursive: true });
const copy = mkdtempSync(join(ROOT, '.cache', 'prebuild-'));
try {
  checkBundles(out);
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'shared/i18n/native']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  expo(copy, 'prebuild', '--no-install');
  checkIos(copy);
  checkAndroid(copy);
} finally {
  for (const folder of [out, copy]) rmSync(folder, { recursive: true, force: true });
}
