import packageJson from '../../../package.json';
import {runCodegen} from '../codegen';
import {findCaptures, readText} from './iosFiles';

const specHeader = runCodegen('ios').get('StepveilSpecs.h');
const moduleNames = findCaptures(specHeader, /@protocol (\w+)Spec /g);

function findSection(firstLine) {
  const startIndex = specHeader.indexOf(firstLine);
  return specHeader.slice(startIndex, specHeader.indexOf('@end', startIndex));
}

function listSignatures(objectiveCSource) {
  return findCaptures(objectiveCSource, /^(- \([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

/** Turns the message `open:path promise:promise` into the selector `open:promise:`. */
function getSelector(message) {
  return message.match(/\w+:/g)?.join('') ?? message;
}

it('registers a provider class for every spec', () => {
  expect(packageJson.codegenConfig.ios.modulesProvider).toEqual(
    Object.fromEntries(moduleNames.map(name => [name, `RCT${name}`])),
  );
});

describe.each(moduleNames)('%s', moduleName => {
  const protocol = findSection(`@protocol ${moduleName}Spec `);
  const baseClass = findSection(`@interface ${moduleName}SpecBase `);
  const shim = readText(`Stepveil/TurboModules/RCT${moduleName}.mm`);
  const swiftModule = readText(
    `Stepveil/Modules/${moduleName.replace('Native', '')}Module.swift`,
  );

  it('derives its provider class from the generated base class and protocol', () => {
    expect(shim).toContain(
      `@interface RCT${moduleName} : ${moduleName}SpecBase <${moduleName}Spec`,
    );
  });

  it('returns the generated JSI class', () => {
    expect(findCaptures(shim, /make_shared<facebook::react::(\w+)>/g)).toEqual([
      `${moduleName}SpecJSI`,
    ]);
  });

  it('implements every generated method with its exact signature', () => {
    expect(listSignatures(shim)).toEqual(
      expect.arrayContaining(listSignatures(protocol)),
    );
  });

  it('emits every generated event', () => {
    expect(findCaptures(shim, /(emit\w+):/g)).toEqual(
      findCaptures(baseClass, /(emit\w+):/g),
    );
  });

  it('calls exactly the selectors that the Swift class exports', () => {
    const calledSelectors = findCaptures(
      shim,
      /\[_swiftModule ([^\]]+)\]/g,
    ).map(getSelector);
    const exportedSelectors = findCaptures(
      swiftModule,
      /@objc\(([\w:]+)\)\s+public func/g,
    );

    expect(calledSelectors.sort()).toEqual(exportedSelectors.sort());
  });
});
