import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const MODULES_DIRECTORY = path.join(__dirname, '..');
const MODULE_NAMES = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== '__tests__')
  .map((entry) => entry.name);
const PLATFORMS = [
  { language: 'Swift', configKey: 'apple', sourceDirectory: 'ios', extension: 'swift' },
  { language: 'Kotlin', configKey: 'android', sourceDirectory: 'android/src', extension: 'kt' },
];

function readModuleFile(...segments) {
  return readFileSync(path.join(MODULES_DIRECTORY, ...segments), 'utf8');
}

function findMatches(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

/** Functions are described as they are defined natively, such as `AsyncFunction copyFile`. */
function readDeclaration(moduleName) {
  const source = readModuleFile(moduleName, 'index.ts');
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const moduleClass = statements.find(ts.isClassDeclaration);
  const eventsType = statements.find(
    (statement) => ts.isTypeAliasDeclaration(statement) && statement.name.text.endsWith('Events'),
  );
  return {
    names: findMatches(source, /requireNativeModule<\w+>\(\s*'(\w+)'/g),
    functions: moduleClass.members.filter(ts.isMethodDeclaration).map((method) => {
      const kind = method.type.getText().startsWith('Promise<') ? 'AsyncFunction' : 'Function';
      return `${kind} ${method.name.getText()}`;
    }),
    events: eventsType?.type.members.map((member) => member.name.getText()) ?? [],
  };
}

/** Reads the class that expo-module.config.json registers for `platform`. */
function readDefinition(moduleName, { configKey, sourceDirectory, extension }) {
  const config = JSON.parse(readModuleFile(moduleName, 'expo-module.config.json'));
  const classPath = `${config[configKey].modules[0].replaceAll('.', path.sep)}.${extension}`;
  const filePath = readdirSync(path.join(MODULES_DIRECTORY, moduleName, sourceDirectory), {
    recursive: true,
  }).find((candidate) => candidate.endsWith(classPath));
  const source = readModuleFile(moduleName, sourceDirectory, filePath);
  return {
    names: findMatches(source, /\bName\("(\w+)"\)/g),
    functions: [...source.matchAll(/\b(AsyncFunction|Function)\("(\w+)"/g)].map(
      ([, kind, name]) => `${kind} ${name}`,
    ),
    events: findMatches(findMatches(source, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g),
  };
}

describe.each(MODULE_NAMES)('%s', (moduleName) => {
  describe.each(PLATFORMS)('in $language', (platform) => {
    const declaration = readDeclaration(moduleName);
    const definition = readDefinition(moduleName, platform);

    test('has the name that index.ts requires', () => {
      expect(definition.names).toEqual(declaration.names);
    });

    test('defines exactly the declared functions, each synchronous or asynchronous as declared', () => {
      expect(definition.functions.sort()).toEqual(declaration.functions.sort());
    });

    test('defines exactly the declared events', () => {
      expect(definition.events.sort()).toEqual(declaration.events.sort());
    });
  });
});

test.each(['expo-audio', 'expo-video'])('audio-analysis uses the Media3 version of %s', (name) => {
  const versionPattern = /androidxMedia3Version = "(.+)"/g;
  const playerBuild = readModuleFile('../node_modules', name, 'android/build.gradle');
  const analysisBuild = readModuleFile('audio-analysis/android/build.gradle');

  expect(findMatches(analysisBuild, versionPattern)).toEqual(
    findMatches(playerBuild, versionPattern),
  );
});
