// Checks the native projects that check-prebuild generated in the current folder.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

import plugins from 'expo/config-plugins.js';

const MODULE = 'modules/alarm-service/android/src/main';
const APP = 'android/app/src/main';
const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const read = (path) => readFileSync(path, 'utf8');
const nameOf = (element) => element.$['android:name'];
const manifestIn = (folder) => `${folder}/AndroidManifest.xml`;
const readManifest = async (folder) =>
  (await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestIn(folder))).manifest;

function assertAttributes(element, expected) {
  for (const [name, value] of Object.entries(expected)) {
    assert.equal(element.$[`android:${name}`], value, `${name} of ${nameOf(element)}`);
  }
}

function assertKotlinClass(name) {
  const source = read(`${MODULE}/java/${name.replaceAll('.', '/')}.kt`);
  assert.match(source, new RegExp(`^class ${name.split('.').at(-1)}\\b`, 'm'));
}

const { dependencies, duplicates } = JSON.parse(read('packages.json'));
const app = await readManifest(APP);

function checkAutolinking() {
  const { modules } = JSON.parse(read('autolinking.json'));
  const linked = modules.find(({ packageName }) => packageName === 'alarm-service');
  assert(linked, 'Autolinking did not find the alarm service');
  assertKotlinClass(linked.projects[0].modules[0].classifier);
  assert.deepEqual(duplicates, []);
}

/** Only Gradle merges manifests, so the packages' permissions are added up here. */
async function checkPermissions() {
  const libraries = dependencies
    .map(({ path }) => `${path}/android/src/main`)
    .filter((folder) => existsSync(manifestIn(folder)))
    .filter((folder) => read(manifestIn(folder)).includes('uses-permission'));
  const manifests = [app, ...(await Promise.all([MODULE, ...libraries].map(readManifest)))];
  const listed = manifests.flatMap((manifest) => manifest['uses-permission']);
  const asked = new Set(listed.map(nameOf));
  for (const each of listed) if (each.$['tools:node'] === 'remove') asked.delete(nameOf(each));
  assert.deepEqual([...asked].sort(), PERMISSIONS);
}

async function checkComponents() {
  const [{ service, receiver, activity }] = (await readManifest(MODULE)).application;
  for (const component of [...service, ...receiver, ...activity]) {
    assertKotlinClass(nameOf(component));
    assertAttributes(component, { exported: 'false', process: undefined });
  }
  assertAttributes(service[0], { foregroundServiceType: 'specialUse' });
  assert.equal(nameOf(service[0].property[0]), 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
  assert.deepEqual(receiver.map(nameOf), [
    'app.belfry.alarm.ResumeReceiver',
    'app.belfry.alarm.RingReceiver',
  ]);
  assert.deepEqual(receiver[0]['intent-filter'][0].action.map(nameOf), [
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ]);
  assertAttributes(activity[0], { launchMode: 'singleInstance', taskAffinity: '' });
}

function checkAndroidApp() {
  const [application] = app.application;
  assertAttributes(application, { allowBackup: 'false', usesCleartextTraffic: undefined });
  for (const each of application.activity) assertAttributes(each, { showWhenLocked: undefined });
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m);
  // The module finds these by name, so no compiler would miss them.
  const tones = ['carillon', 'pulse', 'siren'].map((tone) => `raw/${tone}.wav`);
  for (const resource of [...tones, 'drawable-mdpi/notification_icon.png']) {
    assert(existsSync(`${APP}/res/${resource}`), `The app lacks ${resource}`);
  }
}

function checkIosApp() {
  const info = read('ios/Belfry/Info.plist');
  assert(!info.includes('NSMicrophoneUsageDescription'), 'iOS asks for the microphone');
  assert(info.includes('<string>processing</string>'), 'iOS allows no background check');
}

assert.equal(JSON.parse(read('embedded.json')).extra?.proxyUrl, process.env.EXPO_PUBLIC_API_URL);
checkAutolinking();
await checkPermissions();
await checkComponents();
checkAndroidApp();
checkIosApp();
console.log('The native projects, the permissions and the autolinking are as they should be.');
