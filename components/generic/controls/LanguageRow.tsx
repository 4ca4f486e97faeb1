import {useState, type ReactElement} from 'react';
import {LANGUAGE_TAGS, type LanguageTag} from '../../../models';
import {useServices} from '../data/contexts';
import {useSettings} from '../data/useRecords';
import {useAction} from '../hooks/useAction';
import {OptionSheet} from '../overlays/OptionSheet';
import {ListRow} from './ListRow';

/** Each language is named in itself, in every interface language. */
const LANGUAGE_NAMES: Record<LanguageTag, string> = {
  'en-US': 'English (US)',
  'en-GB': 'English (UK)',
  'de-DE': 'Deutsch',
  'es-ES': 'Español',
  'fr-FR': 'Français',
  'it-IT': 'Italiano',
  'nl-NL': 'Nederlands',
};

const LANGUAGE_OPTIONS = LANGUAGE_TAGS.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** Shows and changes the language in which new recordings are transcribed and described. */
export function LanguageRow({title}: {title: string}): ReactElement {
  const {defaultLanguage} = useSettings();
  const [updateSettings] = useAction(
    useServices().storage.settings.updateSettings,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={LANGUAGE_NAMES[defaultLanguage]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        options={LANGUAGE_OPTIONS}
        value={defaultLanguage}
        onChange={language => updateSettings({defaultLanguage: language})}
      />
    </>
  );
}
