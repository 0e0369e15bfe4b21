// Checks the native project without Xcode. None of this compiles or type-checks Swift.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import plist, { type PlistObject } from '@expo/plist';

const MODULE_DIRECTORY = 'modules/apple-services';
const APP_DIRECTORY = 'ios/Authenticator';
const PROJECT_DIRECTORY = 'ios/Authenticator.xcodeproj';

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(directory, filePath));
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function checkFileExists(filePath: string): void {
  assert.ok(existsSync(filePath), `Expected a file at ${filePath}`);
}

function checkNitrogen(): void {
  execFileSync('nitrogen', { cwd: MODULE_DIRECTORY, encoding: 'utf8' });
  checkFileExists(`${MODULE_DIRECTORY}/nitrogen/generated/ios/AppleServices+autolinking.rb`);
}

/** The parser represents a missing token as an empty leaf, not as an `ERROR` node. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findSyntaxErrors);
}

function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const errorLocations = [APP_DIRECTORY, `${MODULE_DIRECTORY}/ios`]
    .flatMap((directory) => listFiles(directory, /\.swift$/))
    .flatMap((filePath) =>
      findSyntaxErrors(parse('swift', readText(filePath)).root()).map(
        (node) => `${filePath}:${node.range().start.line + 1}`,
      ),
    );
  assert.deepEqual(errorLocations, []);
}

function listClosingTags(xml: string): string[] {
  return xml.match(/<\/(array|dict|key|plist)>/g) ?? [];
}

/** The parser tolerates an unclosed element, which a round trip reveals. */
function checkPropertyLists(): void {
  for (const filePath of listFiles(APP_DIRECTORY, /\.(plist|entitlements|xcprivacy)$/)) {
    const xml = readText(filePath);
    const rebuiltXml = plist.build(plist.parse(xml) as PlistObject);
    const message = `Expected well-formed XML in ${filePath}`;
    assert.deepEqual(listClosingTags(xml), listClosingTags(rebuiltXml), message);
  }
}

function checkJsonResources(): void {
  for (const filePath of listFiles(APP_DIRECTORY, /(Contents\.json|\.storekit)$/)) {
    const { images = [] } = JSON.parse(readText(filePath)) as { images?: { filename: string }[] };
    images.forEach(({ filename }) => checkFileExists(path.join(path.dirname(filePath), filename)));
  }
}

function checkXcodeProject(): void {
  const referencedPaths = [...XcodeProject.open(`${PROJECT_DIRECTORY}/project.pbxproj`).values()]
    .filter((object) => PBXFileReference.is(object))
    .filter((reference) => reference.props.sourceTree === '<group>')
    .map((reference) => path.relative('.', path.resolve('ios', reference.getFullPath())))
    // `pod install` creates these.
    .filter((filePath) => !filePath.startsWith('ios/Pods/'));
  referencedPaths.forEach(checkFileExists);
  for (const filePath of listFiles(APP_DIRECTORY, /\.swift$/)) {
    assert.ok(referencedPaths.includes(filePath), `Expected ${filePath} in project.pbxproj`);
  }
}

function checkAutolinking(): void {
  const output = execFileSync('react-native', ['config', '--platform', 'ios'], {
    encoding: 'utf8',
  });
  const podspecPath = path.resolve(MODULE_DIRECTORY, 'AppleServices.podspec');
  assert.ok(output.includes(JSON.stringify(podspecPath)), `Expected ${podspecPath} to be linked`);
}

checkNitrogen();
checkSwiftSyntax();
checkPropertyLists();
checkJsonResources();
checkXcodeProject();
checkAutolinking();
console.log('Native checks passed. Swift was parsed, not compiled.');
