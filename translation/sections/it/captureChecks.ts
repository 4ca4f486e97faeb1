export default {
  deviceReady: 'Pronto per registrare',
  deviceUnsupported:
    'Questo dispositivo non può registrare lo schermo. Usa un telefono o un tablet.',
  storageFree: '{{size}} liberi',
  storageLow:
    'Solo {{size}} liberi. Una registrazione lunga può interrompersi prima.',
  storageFull: 'Solo {{size}} liberi. Per registrare servono {{requiredSize}}.',
  microphoneOff: 'La narrazione è disattivata',
  microphoneGranted: 'Pronto per la narrazione',
  microphoneDenied: 'Non consentito. Registra senza narrazione.',
  photosGranted: 'Può salvare le esportazioni',
  photosRequestable: 'Lo chiede al primo salvataggio di un’esportazione',
  photosDenied: 'Non consentito. Puoi comunque condividere le esportazioni.',
  availability: {
    available: 'Disponibile',
    restricted:
      'Limitata su questo dispositivo. Consenti la registrazione dello schermo nelle impostazioni di sistema.',
    busy: 'Lo schermo è già in registrazione o duplicazione. Interrompila prima.',
    broadcasting:
      'Stepveil sta registrando un’altra app. Interrompi prima quella registrazione.',
  },
};
