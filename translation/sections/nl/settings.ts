export default {
  defaultsHeading: 'Standaard',
  language: 'Taal van handleiding',
  videoShape: 'Videoformaat',
  videoFormats: {
    mp4Landscape: 'Liggend',
    mp4Portrait: 'Staand',
    mp4Square: 'Vierkant',
  },
  refineWording: 'Tekst verbeteren',
  refineWordingDetail: 'Gebruikt het taalmodel van dit apparaat',
  storage: {
    heading: 'Opslag',
    used: '{{size}} in gebruik',
    measuring: 'Berekenen…',
    failed: 'De opslag kon niet worden berekend',
    videoBytes: 'Video’s',
    exportBytes: 'Exports',
    imageBytes: 'Afbeeldingen',
  },
  interrupted: {
    title: 'Onderbroken opname',
    message:
      'De opname stopte voordat alles was bewaard. Herstellen behoudt het afspeelbare deel.',
    unreadable:
      'Er is niets afspeelbaar, dus herstellen lukt niet. Verwijder de opname om ruimte vrij te maken.',
    repair: 'Herstellen',
    repaired: 'Hersteld en klaar voor import',
    show: 'Tonen',
    deleteTitle: 'Deze opname verwijderen?',
  },
  aboutHeading: 'Over Stepveil {{appVersion}}',
  deleteAll: {
    button: 'Alle gegevens verwijderen',
    title: 'Alle gegevens verwijderen?',
    message:
      'Alle opnamen, handleidingen en exports in Stepveil worden verwijderd en je instellingen hersteld. Gedeelde of elders bewaarde bestanden blijven daar. Je kunt dit niet ongedaan maken.',
    confirm: 'Alles verwijderen',
    done: 'Alle gegevens verwijderd',
  },
  licenses: {
    title: 'Opensourcelicenties',
    introduction:
      'Stepveil is gebouwd met deze software. Dank aan iedereen die eraan werkte.',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Zo blijven je gegevens privé',
    storage: {
      title: 'Alleen op dit apparaat',
      message:
        'Opnamen, transcripties, handleidingen en exports blijven in Stepveil. Ze komen niet in back-ups, dus exporteer wat je wilt houden.',
    },
    network: {
      title: 'Geen account, geen tracking',
      message:
        'Stepveil heeft geen advertenties of analyses, uploadt niets en werkt volledig offline.',
    },
    analysis: {
      title: 'Analyse op dit apparaat',
      message:
        'Spraak, schermtekst en formuleringen verwerkt je apparaat zelf.',
    },
    masks: {
      title: 'Maskers beschermen je exports',
      message:
        'Geaccepteerde maskers worden een vast deel van geëxporteerde video’s en afbeeldingen. Je originele opname verandert nooit.',
    },
    sharing: {
      title: 'Jij bepaalt wat je deelt',
      message:
        'Een bestand verlaat Stepveil alleen als jij het deelt of bewaart.',
    },
    limits:
      'Stepveil zoekt naar e-mailadressen, telefoon- en kaartnummers, IBAN’s en lange tokens. Verberg namen, adressen en gezichten zelf.',
  },
};
