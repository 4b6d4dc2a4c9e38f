import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { difference, uniq } from 'es-toolkit';
import { filesInIos, IOS, readInIos } from './iosFiles';

const text = readInIos('Tallyfork.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(text);
const project = objects[rootObject];
const targets = project.targets.map(id => ({ id, ...objects[id] }));
const [app, ...surfaces] = targets;

function pathsUnder(id, folder = '') {
  const { children, path = '' } = objects[id];
  return children
    ? children.flatMap(child => pathsUnder(child, join(folder, path)))
    : [[id, join(folder, path)]];
}
const paths = Object.fromEntries(pathsUnder(project.mainGroup));

const filesOf = (target, kind) =>
  target.buildPhases
    .map(id => objects[id])
    .filter(({ isa }) => isa === `PBX${kind}BuildPhase`)
    .flatMap(({ files }) => files.map(id => paths[objects[id].fileRef]));

const settingsOf = target =>
  objects[target.buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings,
  );

const codeIn = files =>
  files
    .map(readInIos)
    .join('\n')
    .replace(/\/\/ .*/g, '');

const typesDeclaredIn = code =>
  code.match(/(?<=\b(?:struct|enum|class) )[A-Z]\w+/g);

test('every id in the project names an object', () => {
  expect(
    difference(text.match(/\b[\dA-F]{24}\b/g), Object.keys(objects)),
  ).toEqual([]);
});

test('the targets compile every source file, and none that is missing', () => {
  const compiled = targets.flatMap(target => filesOf(target, 'Sources'));
  expect(uniq(compiled).sort()).toEqual(filesInIos('**/*.{swift,m}'));
});

test('the app builds and embeds the widgets, Messages and the watch app', () => {
  expect(filesOf(app, 'CopyFiles')).toEqual([
    'TallyforkWidgets.appex',
    'TallyforkMessages.appex',
    'TallyforkWatch.app',
  ]);
  expect(app.dependencies.map(id => objects[id].target)).toEqual(
    surfaces.map(({ id }) => id),
  );
});

describe.each(targets)('$name', target => {
  test('compiles each of our types that it uses', () => {
    const code = codeIn(filesOf(target, 'Sources'));
    const elsewhere = difference(
      typesDeclaredIn(codeIn(filesInIos('**/*.swift'))),
      typesDeclaredIn(code),
    );
    expect(
      elsewhere.filter(type => new RegExp(`\\b${type}\\b`).test(code)),
    ).toEqual([]);
  });

  test('has its resources and its Info.plist', () => {
    const files = [
      ...filesOf(target, 'Resources'),
      ...settingsOf(target).map(settings => settings.INFOPLIST_FILE),
    ];
    expect(files.filter(file => !existsSync(join(IOS, file)))).toEqual([]);
  });

  test('is entitled to the shared keychain', () => {
    const [group] = readInIos('Shared/PassStore.swift').match(/group\.[\w.]+/);
    for (const settings of settingsOf(target)) {
      expect(readInIos(settings.CODE_SIGN_ENTITLEMENTS)).toContain(
        `<string>${group}</string>`,
      );
    }
  });

  test('has the app’s version and an id under the app’s, as the App Store demands', () => {
    const [
      {
        MARKETING_VERSION,
        CURRENT_PROJECT_VERSION,
        PRODUCT_BUNDLE_IDENTIFIER: appId,
      },
    ] = settingsOf(app);
    for (const settings of settingsOf(target)) {
      expect(settings).toMatchObject({
        MARKETING_VERSION,
        CURRENT_PROJECT_VERSION,
        PRODUCT_BUNDLE_IDENTIFIER: expect.stringMatching(`^${appId}`),
      });
    }
  });
});

test('the app compiles the scene delegate that it names, without which iOS 27 does not launch it', () => {
  const [, delegate] = readInIos('Tallyfork/Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );
  expect(typesDeclaredIn(codeIn(filesOf(app, 'Sources')))).toContain(delegate);
});

test('the app carries its privacy manifest', () => {
  expect(filesOf(app, 'Resources')).toContain(
    'Tallyfork/PrivacyInfo.xcprivacy',
  );
});
