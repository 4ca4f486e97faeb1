export default {
  'app/unknown': {
    title: 'Er is iets misgegaan',
    remedy:
      'Probeer het opnieuw. Blijft het gebeuren, sluit Stepveil dan en open het weer.',
  },
  'capture/busy': {
    title: 'Er loopt een opname',
    remedy: 'Stop die eerst en probeer het dan opnieuw.',
  },
  'capture/declined': {
    title: 'Schermopname is niet toegestaan',
    remedy: 'Begin opnieuw en sta het toe als je apparaat erom vraagt.',
  },
  'capture/failed': {
    title: 'Het scherm kon niet worden opgenomen',
    remedy: 'Beëindig gesprekken of schermdeling en probeer het opnieuw.',
  },
  'capture/no-video': {
    title: 'Er is niets opgenomen',
    remedy: 'Neem opnieuw op en wacht een paar seconden voordat je stopt.',
  },
  'capture/unavailable': {
    title: 'Schermopname is niet beschikbaar',
    remedy: 'De controles op het tabblad Opnemen laten zien wat je moet doen.',
  },
  'export/failed': {
    title: 'De export is niet voltooid',
    remedy: 'Je project is ongewijzigd. Probeer het opnieuw.',
  },
  'export/file-missing': {
    title: 'Het geëxporteerde bestand ontbreekt',
    remedy: 'Exporteer het opnieuw.',
  },
  'export/no-steps': {
    title: 'De handleiding heeft geen stappen',
    remedy: 'Voeg een stap toe of exporteer een video.',
  },
  'export/not-ready': {
    title: 'Dit project is nog niet klaar voor export',
    remedy: 'Wacht tot het op privégegevens is gecontroleerd.',
  },
  'export/storage-full': {
    title: 'Niet genoeg vrije opslag',
    remedy: 'Verwijder oude exports of projecten en exporteer opnieuw.',
  },
  'export/unreviewed': {
    title: 'Sommige suggesties zijn niet gecontroleerd',
    remedy: 'Accepteer of weiger ze en exporteer opnieuw.',
  },
  'guide/merge-too-long': {
    title: 'Deze stappen zijn te lang om samen te voegen',
    remedy: 'Kort de instructies in of selecteer minder stappen.',
  },
  'inbox/unavailable': {
    title: 'Opnamen van andere apps zijn niet te lezen',
    remedy:
      'Er is niets verwijderd. Probeer het opnieuw of herstart je apparaat.',
  },
  'input/invalid': {
    title: 'Die wijziging kan niet worden bewaard',
    remedy: 'Controleer je invoer en probeer het opnieuw.',
  },
  'job/cancelled': {
    title: 'Geannuleerd',
    remedy: 'Je kunt altijd opnieuw beginnen.',
  },
  'job/interrupted': {
    title: 'Stepveil is onderbroken',
    remedy: 'Probeer het opnieuw en houd de app open tot het klaar is.',
  },
  'recognition/failed': {
    title: 'De tekst op het scherm kon niet worden gelezen',
    remedy: 'Je opname is veilig. Probeer het opnieuw.',
  },
  'share/failed': {
    title: 'Het bestand kon niet worden gedeeld',
    remedy: 'Probeer het opnieuw of kies een andere app of locatie.',
  },
  'storage/full': {
    title: 'De opslag van je apparaat is vol',
    remedy: 'Maak ruimte vrij en probeer het opnieuw.',
  },
  'storage/newer-version': {
    title: 'Je projecten hebben een nieuwere Stepveil nodig',
    remedy:
      'Ze zijn met een latere versie bewaard en niet gewijzigd. Werk de app bij om ze te openen.',
  },
  'storage/not-found': {
    title: 'Dat item bestaat niet meer',
    remedy: 'Ga terug en kies een ander.',
  },
  'storage/write-failed': {
    title: 'Stepveil kon niets op dit apparaat bewaren',
    remedy: 'Controleer je vrije opslag en probeer het opnieuw.',
  },
  'transcription/failed': {
    title: 'De gesproken uitleg kon niet worden uitgeschreven',
    remedy: 'Je opname is veilig. Probeer het opnieuw.',
  },
  'video/missing': {
    title: 'De video van de opname ontbreekt',
    remedy: 'Die staat niet meer op dit apparaat. Maak een nieuwe opname.',
  },
  'video/too-long': {
    title: 'Deze opname duurt langer dan 65 minuten',
    remedy:
      'De opname blijft bewaard, maar kan geen handleiding worden. Neem kortere delen op.',
  },
  'video/unreadable': {
    title: 'Deze video kan niet worden afgespeeld',
    remedy:
      'Het bestand is mogelijk beschadigd. Probeer het opnieuw of maak een nieuwe opname.',
  },
  'wording/failed': {
    title: 'De tekst kon niet worden verbeterd',
    remedy:
      'Je stappen zijn ongewijzigd. Probeer het opnieuw of bewerk ze zelf.',
  },
};
