export default {
  title: 'Handleiding',
  stepList: 'Stappen',
  storyboard: 'Storyboard',
  stepNumber: 'Stap {{number}}',
  stepPosition: 'Stap {{number}} van {{total}}',
  previousStep: 'Vorige stap',
  nextStep: 'Volgende stap',
  screenshot: 'Schermafbeelding van stap {{number}}',
  viewScreenshot: 'Schermafbeelding van stap {{number}} bekijken',
  actions: {
    add: 'Nieuwe stap',
    select: 'Selecteren',
    refine: 'Tekst verbeteren',
    regenerate: 'Opnieuw maken',
  },
  marks: {
    edited: 'Bewerkt',
    trimmed: 'Ingekort',
    unsaved: 'Niet bewaard',
  },
  step: {
    titleLabel: 'Titel',
    instructionLabel: 'Instructie',
    titlePlaceholder: 'Geef deze stap een naam',
    instructionPlaceholder: 'Beschrijf wat je hier moet doen',
    emptyTitle:
      'Voer een titel in. Tot die tijd houdt de stap de vorige titel.',
    tooLong_one: 'Te lang om te bewaren. Verwijder {{count}} teken.',
    tooLong_other: 'Te lang om te bewaren. Verwijder {{count}} tekens.',
    trimmedNotice:
      'Deze stap zit in een weggeknipt deel van de opname en wordt daarom niet geëxporteerd.',
    options: 'Stapopties',
    moveEarlier: 'Naar voren verplaatsen',
    moveLater: 'Naar achteren verplaatsen',
    moved: 'Verplaatst naar positie {{number}}',
    delete: 'Stap verwijderen',
  },
  deleted_one: 'Stap verwijderd',
  deleted_other: '{{count}} stappen verwijderd',
  unsaved: {
    title: 'Stap {{number}} bevat tekst die niet is bewaard',
    message:
      'Als je nu weggaat, houdt de handleiding de laatst bewaarde tekst.',
    fixFirst:
      'Stap {{number}} bevat tekst die niet is bewaard. Pas die eerst aan.',
    showStep: 'Stap tonen',
    discard: 'Weggooien en verlaten',
  },
  selection: {
    title: 'Stappen selecteren',
    count_one: '{{count}} geselecteerd',
    count_other: '{{count}} geselecteerd',
    cancel: 'Selectie annuleren',
    selectAll: 'Alles selecteren',
    deselectAll: 'Alles deselecteren',
    hintTitle: 'Stappen samenvoegen of verwijderen',
    hint: 'Selecteer twee of meer stappen om ze hier samengevoegd te zien.',
  },
  merge: {
    action: 'Samenvoegen',
    actionWithCount: '{{count}} samenvoegen',
    preview: 'Na het samenvoegen',
    done: '{{count}} stappen samengevoegd',
  },
  progress: {
    refinement: 'Tekst wordt verbeterd',
    regeneration: 'Wordt opnieuw gemaakt',
    update: 'Wordt bijgewerkt',
  },
  refine: {
    done_one: 'Tekst in {{count}} stap verbeterd',
    done_other: 'Tekst in {{count}} stappen verbeterd',
    unchanged: 'Niets te wijzigen. De tekst is al duidelijk.',
  },
  regenerate: {
    title: 'Handleiding opnieuw maken?',
    message: 'Alle stappen worden vervangen door nieuwe uit de opname.',
    messageWithEdits_one:
      'De stap die je hebt bewerkt blijft staan. Alle andere worden vervangen door nieuwe uit de opname.',
    messageWithEdits_other:
      'De {{count}} stappen die je hebt bewerkt blijven staan. Alle andere worden vervangen door nieuwe uit de opname.',
    done: 'Handleiding opnieuw gemaakt',
    noSteps: 'Er zijn geen stappen gevonden in deze opname. Voeg ze zelf toe.',
  },
  frame: {
    addTitle: 'Stap toevoegen',
    change: 'Beeld wijzigen',
    hint: 'Kies het beeld voor deze stap.',
    confirm: 'Dit beeld gebruiken',
  },
  highlight: {
    title: 'Markering',
    area: 'Gemarkeerd gebied',
    move: 'Markering verplaatsen',
    add: 'Markeren',
    remove: 'Verwijderen',
    removed: 'Markering verwijderd',
    moveHint:
      'Sleep de markering om die te verplaatsen, of een hoek om de grootte te wijzigen.',
    drawHint:
      'Sleep over het beeld om te markeren waar het in deze stap om gaat.',
  },
  preview: {
    open: 'Voorbeeld van handleiding',
    title: 'Voorbeeld',
    document: 'HTML-handleiding',
    loadingTitle: 'Voorbeeld wordt gemaakt',
    loadingMessage:
      'Je ziet de handleiding zoals je lezers die zien, met de maskers toegepast.',
    unreviewed_one:
      '{{count}} suggestie is niet gecontroleerd en dus nog niet gemaskeerd.',
    unreviewed_other:
      '{{count}} suggesties zijn niet gecontroleerd en dus nog niet gemaskeerd.',
    emptyTitle: 'Niets om te tonen',
    emptyMessage:
      'Het geëxporteerde deel van de opname heeft geen stappen. Voeg er een toe of pas het inkorten aan.',
  },
  empty: {
    title: 'Nog geen stappen',
    message:
      'Voeg een stap toe vanaf een beeld naar keuze, of laat Stepveil de handleiding opnieuw maken.',
  },
  notReady: {
    title: 'Je handleiding wordt gemaakt',
    message: 'Stappen verschijnen hier zodra de opname is verwerkt.',
    failedTitle: 'De handleiding is niet gemaakt',
  },
};
