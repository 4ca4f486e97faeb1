import {readdirSync} from 'node:fs';
import path from 'node:path';
import {ERROR_CODES, stopReasonSchema} from '../../models';
import {
  KOTLIN_DIRECTORY,
  PROJECT_DIRECTORY,
  readKotlinSources,
  readProjectFile,
} from './androidSources';
import {runCodegen} from './codegen';

const KOTLIN_TYPES: Record<string, string> = {
  '@Nullable String': 'String?',
  boolean: 'Boolean',
  double: 'Double',
};

const moduleNames = readdirSync(path.join(PROJECT_DIRECTORY, 'specs')).map(
  fileName => path.basename(fileName, '.ts'),
);
const kotlinSources = readKotlinSources();
const generatedFiles = runCodegen('android');

function toKotlinType(javaType: string) {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

/** Returns the Kotlin signature that overrides each abstract method of `javaSource`. */
function listExpectedSignatures(javaSource: string) {
  return [...javaSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)].map(
    ([, returnType, methodName, javaParameters]) => {
      const parameters = javaParameters.replace(
        /(\w+) (\w+)/g,
        (_match, type, name) => `${name}: ${toKotlinType(type)}`,
      );
      const suffix =
        returnType === 'void' ? ' {' : `: ${toKotlinType(returnType)} `;
      return `override fun ${methodName}(${parameters})${suffix}`;
    },
  );
}

function listEventEmitters(source: string) {
  return new Set(source.match(/\bemitOn\w+/g));
}

function listEnumValues(filePath: string) {
  return readProjectFile(`${KOTLIN_DIRECTORY}/${filePath}`).match(
    /(?<=\(")[^"]+/g,
  );
}

function findMatchingFiles(pattern: RegExp) {
  return [...kotlinSources]
    .filter(([, source]) => pattern.test(source))
    .map(([filePath]) => filePath);
}

describe.each(moduleNames)('%s', moduleName => {
  const className = `${moduleName.replace('Native', '')}Module`;
  const [filePath] = findMatchingFiles(new RegExp(`class ${className}\\b`));
  const kotlinSource = kotlinSources.get(filePath) ?? '';
  const javaSource = generatedFiles.get(`${moduleName}Spec.java`) ?? '';

  it('extends the generated class', () => {
    expect(kotlinSource).toContain(`${moduleName}Spec(context)`);
  });

  it.each(listExpectedSignatures(javaSource))('declares %s', signature => {
    expect(kotlinSource).toContain(signature);
  });

  it('emits every generated event', () => {
    expect(listEventEmitters(kotlinSource)).toEqual(
      listEventEmitters(javaSource),
    );
  });

  it('is registered in the package', () => {
    expect(kotlinSources.get('StepveilPackage.kt')).toContain(
      `${moduleName}Spec.NAME to ::${className}`,
    );
  });
});

it('adds the package to the React host', () => {
  expect(kotlinSources.get('MainApplication.kt')).toContain(
    'add(StepveilPackage())',
  );
});

it.each(listEnumValues('core/task/ErrorCode.kt') ?? [])(
  'shares the error code %s with TypeScript',
  code => {
    expect(ERROR_CODES).toContain(code);
  },
);

it('has the stop reasons of TypeScript', () => {
  expect(listEnumValues('core/capture/StopReason.kt')).toEqual(
    stopReasonSchema.options,
  );
});

it('has no non-null assertion', () => {
  expect(findMatchingFiles(/!!/)).toEqual([]);
});

it('never starts a model download or a network recognizer', () => {
  expect(
    findMatchingFiles(
      /downloadFeature|triggerModelDownload|createSpeechRecognizer/,
    ),
  ).toEqual([]);
});
