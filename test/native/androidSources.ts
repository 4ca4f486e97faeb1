import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MAIN_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/stepveil`;

/** Attribute names have no namespace prefix. */
export type XmlAttributes = Record<string, string>;

type XmlElement = {[tagName: string]: XmlElement[] | undefined};

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Returns the text of each Kotlin file by its path relative to `KOTLIN_DIRECTORY`. */
export function readKotlinSources(): Map<string, string> {
  return new Map(
    readdirSync(path.join(PROJECT_DIRECTORY, KOTLIN_DIRECTORY), {
      recursive: true,
      encoding: 'utf8',
    })
      .filter(filePath => filePath.endsWith('.kt'))
      .map(filePath => [
        filePath,
        readProjectFile(`${KOTLIN_DIRECTORY}/${filePath}`),
      ]),
  );
}

/** Returns the elements at `tagPath`, such as `manifest/application`. Throws on malformed XML. */
export function findXmlElements(
  relativePath: string,
  tagPath: string,
): XmlAttributes[] {
  const document: XmlElement = xmlParser.parse(
    readProjectFile(relativePath),
    true,
  );
  const elements: unknown[] = tagPath
    .split('/')
    .reduce(
      (parents, tagName) => parents.flatMap(parent => parent[tagName] ?? []),
      [document],
    );
  return elements as XmlAttributes[];
}
