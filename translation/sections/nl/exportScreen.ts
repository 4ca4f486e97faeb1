export default {
  title: 'Exporteren',
  video: 'Video',
  documents: 'Documenten',
  preview: 'Voorbeeld',
  export: 'Exporteren',
  exportCount_one: 'Exporteren ({{count}})',
  exportCount_other: 'Exporteren ({{count}})',
  chooseFormat: 'Kies een formaat',
  failureCount_one: '{{count}} export is mislukt',
  failureCount_other: '{{count}} exports zijn mislukt',
  trimmed:
    'De opname is ingekort. Exports bevatten alleen {{start}} tot {{end}}.',
  formats: {
    mp4Landscape: 'Liggende video',
    mp4Portrait: 'Staande video',
    mp4Square: 'Vierkante video',
    html: 'Handleiding (HTML)',
    pdf: 'Handboek (PDF)',
    markdown: 'Markdown',
    screenshots: 'Screenshots',
    zip: 'Supportpakket (ZIP)',
  },
  noSteps: {
    title: 'Documenten hebben minstens één stap nodig',
    message:
      'Voeg er een toe aan de handleiding. Video’s en het supportpakket kunnen ook zonder.',
    trimmedMessage:
      'Door het inkorten vallen alle stappen weg. Behoud meer van de opname of voeg een stap toe.',
    openGuide: 'Open handleiding',
  },
  masks: {
    title: 'Maskers toepassen',
    off: 'Privégegevens blijven zichtbaar',
    offMessage:
      'Zonder maskers tonen video’s en afbeeldingen alles op het scherm en wordt er geen spraak gedempt. In tekst worden privégegevens nog steeds weggelakt.',
  },
  sound: {
    title: 'Met geluid',
    unavailable: 'Deze opname heeft geen geluid',
    removed: 'Video’s krijgen geen geluid',
    unchecked: 'Niet gecontroleerd op privégegevens',
    redacted: 'Gevonden privégegevens worden gedempt',
    unchanged: 'Precies zoals opgenomen',
  },
  report: {
    optional: 'Optioneel',
    added: 'Toegevoegd',
    formats: 'voor Markdown en ZIP',
    explanation:
      'Deze tekst staat met je apparaatmodel en systeemversie bovenaan het Markdown-rapport, ook in het supportpakket. Gevonden privégegevens worden weggelakt.',
    placeholders: {
      actualBehavior: 'Bijvoorbeeld: de app liep vast toen ik op Bewaar tikte.',
      expectedBehavior: 'Bijvoorbeeld: mijn wijzigingen worden bewaard.',
    },
    tooLong: 'Te lang om op te slaan. Gebruik maximaal {{limit}} tekens.',
    discardTitle: 'Laatste wijzigingen weggooien?',
    discardMessage:
      'Ze konden niet worden opgeslagen. Het rapport behoudt de eerder opgeslagen tekst.',
    discard: 'Weggooien',
  },
  unreviewed: {
    title_one: '{{count}} suggestie is niet gecontroleerd',
    title_other: '{{count}} suggesties zijn niet gecontroleerd',
    message:
      'Stepveil heeft gegevens gevonden die privé lijken. Ze blijven zichtbaar tenzij je ze verbergt.',
    corruptMessage:
      'Een onleesbaar masker verbergt niets. Controleer de video en voeg ontbrekende gebieden toe.',
    hideAll: 'Alles verbergen en exporteren',
    review: 'Controleren',
    keepVisible: 'Exporteren zonder verbergen',
  },
  narration: {
    title: 'De gesproken uitleg is niet gecontroleerd',
    message:
      'Transcriberen is niet gelukt, dus Stepveil kan uitgesproken privégegevens niet dempen.',
    remove: 'Geluid verwijderen',
    keep: 'Geluid behouden',
  },
  progress: {
    label: 'Voortgang van de export',
    queued: 'In wachtrij',
    running: 'Exporteren…',
    position: 'Export {{number}} van {{total}}',
  },
  past: {
    title: 'Eerdere exports',
    masked: 'gemaskeerd',
    share: 'Delen',
    save: 'Opslaan in een map',
    saveAsZip: 'Als één ZIP-bestand',
    saved: 'Kopie opgeslagen',
    shareItem: '{{name}} delen',
    retryItem: '{{name}} opnieuw exporteren',
    deleteItem: '{{name}} verwijderen',
    itemOptions: '{{name}} opslaan of verwijderen',
    shareAnyway: 'Toch delen',
    saveAnyway: 'Toch opslaan',
    deleteTitle: 'Deze export verwijderen?',
    deleteMessage:
      'Je project blijft bewaard, net als kopieën die je al hebt gedeeld of opgeslagen.',
  },
  outdated: {
    title: 'Gemaakt voordat de maskers zijn gewijzigd',
    message:
      'Deze export kan gegevens tonen die je inmiddels hebt verborgen. Exporteer opnieuw om je huidige maskers te gebruiken.',
    exportAgain: 'Opnieuw exporteren',
  },
  unmasked: {
    label: 'Zonder maskers',
    title: 'Maskers stonden uit bij deze export',
    message:
      'Wie de export opent, ziet alles wat op het scherm stond, ook privégegevens.',
    exportAgain: 'Exporteren met maskers',
    retry: 'Exporteren zonder maskers',
  },
};
