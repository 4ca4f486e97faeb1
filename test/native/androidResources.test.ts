import {uniq} from 'es-toolkit';
import {getLanguageCode, LANGUAGE_TAGS} from '../../models';
import {version} from '../../package.json';
import {
  findXmlElements,
  MAIN_DIRECTORY,
  readKotlinSources,
  readProjectFile,
} from './androidSources';

const LANGUAGE_CODES = uniq(LANGUAGE_TAGS.map(getLanguageCode));

function listStringNames(directoryName: string) {
  return findXmlElements(
    `${MAIN_DIRECTORY}/res/${directoryName}/strings.xml`,
    'resources/string',
  )
    .filter(({translatable}) => translatable !== 'false')
    .map(({name}) => name)
    .sort();
}

it('defines exactly the strings that Kotlin uses', () => {
  const source = [...readKotlinSources().values()].join('\n');
  const usedNames = [...source.matchAll(/\bR\.string\.(\w+)/g)].map(
    ([, name]) => name,
  );

  expect(listStringNames('values')).toEqual(uniq(usedNames).sort());
});

it.each(LANGUAGE_CODES.filter(code => code !== 'en'))(
  'translates every string to %s',
  code => {
    expect(listStringNames(`values-${code}`)).toEqual(
      listStringNames('values'),
    );
  },
);

it('offers every language in the system settings', () => {
  const locales = findXmlElements(
    `${MAIN_DIRECTORY}/res/xml/locales_config.xml`,
    'locale-config/locale',
  );

  expect(locales.map(({name}) => name)).toEqual(LANGUAGE_CODES);
});

it('has the version of package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});
