export default {
  deviceReady: 'Klaar om op te nemen',
  deviceUnsupported:
    'Dit apparaat kan het scherm niet opnemen. Gebruik een telefoon of tablet.',
  storageFree: '{{size}} vrij',
  storageLow: 'Nog maar {{size}} vrij. Een lange opname kan eerder stoppen.',
  storageFull:
    'Nog maar {{size}} vrij. Voor een opname is {{requiredSize}} nodig.',
  microphoneOff: 'Gesproken uitleg staat uit',
  microphoneGranted: 'Klaar voor gesproken uitleg',
  microphoneDenied: 'Niet toegestaan. Neemt op zonder gesproken uitleg.',
  photosGranted: 'Kan exports bewaren',
  photosRequestable: 'Vraagt het als je voor het eerst een export bewaart',
  photosDenied: 'Niet toegestaan. Je kunt exports wel delen.',
  availability: {
    available: 'Beschikbaar',
    restricted:
      'Beperkt op dit apparaat. Sta schermopname toe in de systeeminstellingen.',
    busy: 'Het scherm wordt al opgenomen of gespiegeld. Stop dat eerst.',
    broadcasting: 'Stepveil neemt een andere app op. Stop eerst die opname.',
  },
};
