/** Generates the iOS and Android projects in a temporary directory and checks their settings. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'ringwear-prebuild-'));

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, match = '']) => match).sort();
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const grantedPermission = /permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  // The image picker needs the two storage permissions up to Android 12.
  assert.deepEqual(listMatches(manifest, grantedPermission), [
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.match(manifest, /android:scheme="ringwear"/);
  assert.match(readProjectFile('android/app/build.gradle'), /applicationId 'app\.ringwear'/);
  assert.match(readProjectFile('android/gradle.properties'), /AsyncStorage_db_size_in_MB=200/);
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Ringwear/Info.plist');
  assert.deepEqual(listMatches(infoPlist, /NS(\w+)UsageDescription/g), ['Camera', 'PhotoLibrary']);
  assert.equal(listMatches(infoPlist, /UsageDescription<\/key>\s*<string>(Ringwear)/g).length, 2);
  assert.match(infoPlist, /<string>ringwear<\/string>/);
  assert.match(readProjectFile('ios/Ringwear.xcodeproj/project.pbxproj'), /= "?app\.ringwear"?;/);
  assert.doesNotMatch(readProjectFile('ios/Ringwear/Ringwear.entitlements'), /<key>/);
}

try {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execSync('npx expo prebuild --no-install', { cwd: projectDirectory, stdio: 'pipe' });
  checkAndroidProject();
  checkIosProject();
  console.log('The native projects have the expected identifiers and permissions.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
