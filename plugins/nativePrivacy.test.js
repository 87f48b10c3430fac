// Generates the native projects in a temporary directory, which needs no Apple or Android SDK.
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const PREBUILD_TIMEOUT_MS = 180_000;
const { readAndroidManifestAsync, getMainApplication } = AndroidConfig.Manifest;

let outputDirectory;

function runPrebuild(cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const expoCli = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'prebuild', '--no-install'], {
    cwd,
    env,
    stdio: 'pipe',
  });
}

function getAppManifestPath(sourceSet) {
  return path.join(outputDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`);
}

/** Returns the manifests of the Expo modules and other direct dependencies that Gradle merges. */
function getLibraryManifestPaths() {
  const packageNames = ['package.json', 'node_modules/expo/package.json'].flatMap((fileName) =>
    Object.keys(JSON.parse(readFileSync(path.join(PROJECT_ROOT, fileName), 'utf8')).dependencies),
  );
  return packageNames
    .map((name) =>
      path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

async function getMergedPermissions(manifestPaths) {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = (entry) => entry.$['android:name'];
  const removedNames = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name));
}

function readIosFile(fileName) {
  return readFileSync(path.join(outputDirectory, 'ios/Lantha', fileName), 'utf8');
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'lantha-prebuild-'));
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runPrebuild(outputDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('the release variant asks for no permission', async () => {
    const manifestPaths = [
      getAppManifestPath('main'),
      getAppManifestPath('release'),
      ...getLibraryManifestPaths(),
    ];
    expect(await getMergedPermissions(manifestPaths)).toEqual([]);
  });

  test('a debug build keeps INTERNET, to reach Metro', async () => {
    expect(await getMergedPermissions([getAppManifestPath('main')])).toEqual([
      'android.permission.INTERNET',
    ]);
  });

  test('backup is off', async () => {
    const manifest = await readAndroidManifestAsync(getAppManifestPath('main'));
    expect(getMainApplication(manifest).$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  test('there is no usage description', () => {
    expect(readIosFile('Info.plist')).not.toMatch(/UsageDescription/);
  });

  test('the privacy manifest declares no tracking', () => {
    expect(readIosFile('PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  test('the privacy manifest declares no collected data', () => {
    expect(readIosFile('PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });
});
