import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {readText} from './iosFiles';

export const APP_TARGET = 'Stepveil';
export const EXTENSION_TARGET = 'StepveilBroadcast';

const {objects, rootObject} = parse(
  readText('Stepveil.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

export function getObject(id) {
  return objects[id];
}

export function getTarget(targetName) {
  return project.targets.map(getObject).find(({name}) => name === targetName);
}

export function listBuildPhases(targetName) {
  return getTarget(targetName).buildPhases.map(getObject);
}

/** Joins the paths of the enclosing groups, as Xcode does. */
function resolvePath(id) {
  const groupId = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  return path.join(groupId ? resolvePath(groupId) : '', objects[id].path ?? '');
}

/** Returns the sorted paths in a build phase. A localized file has one for each language. */
export function listPhaseFiles(targetName, phaseType) {
  return listBuildPhases(targetName)
    .find(({isa}) => isa === phaseType)
    .files.map(id => objects[id].fileRef)
    .flatMap(id => objects[id].children ?? id)
    .map(resolvePath)
    .sort();
}

function getConfiguration(owner, configurationName) {
  return objects[owner.buildConfigurationList].buildConfigurations
    .map(getObject)
    .find(({name}) => name === configurationName);
}

/** Layers the target's settings over the project's and its xcconfig's. */
export function getBuildSettings(targetName, configurationName) {
  const {baseConfigurationReference, buildSettings} = getConfiguration(
    project,
    configurationName,
  );
  const assignments = readText(
    resolvePath(baseConfigurationReference),
  ).matchAll(/^(\w+) = (.*)$/gm);
  return {
    ...Object.fromEntries([...assignments].map(match => match.slice(1))),
    ...buildSettings,
    ...getConfiguration(getTarget(targetName), configurationName).buildSettings,
  };
}

/** Replaces each `$(NAME)` in `value`. Throws on a name that `settings` lacks. */
export function expandSettings(value, settings) {
  return value.replace(/\$\((\w+)\)/g, (_, name) => {
    if (!(name in settings)) {
      throw new Error(`build setting ${name} is not defined`);
    }
    return expandSettings(settings[name], settings);
  });
}
