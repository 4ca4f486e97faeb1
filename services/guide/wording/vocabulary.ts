import type {LanguageCode} from '../../../models';

/** Each field is a `|`-separated list of lowercase phrases. */
type Vocabulary = {
  /** Carry no meaning at any position. */
  fillers: string;
  /** Carry no meaning at the start of any sentence. */
  openers: string;
  /** Removed only before an imperative: a statement may need them, as in "Now that…" or "Jetzt ist…". */
  leadIns: string;
  /** Verbs that start an instruction. */
  imperatives: string;
  /** Mark a statement, or a second clause that would not agree with an imperative. */
  statementMarkers: string;
  /** Start a clause that names where the action happens. */
  locationPrefixes: string;
  /** Maps other forms of an action verb, at the start of a sentence, to its imperative. */
  imperativesByPhrase: Record<string, string>;
  /** Turns the bare name of a control into an instruction. */
  formatSelection(label: string): string;
};

/** Lists the ways in which an English narrator says that someone does `verb`. */
function listNarratedForms(verb: string, participle: string): string {
  return [
    ...['i', 'we', 'you', "i'll", "we'll"].map(subject => `${subject} ${verb}`),
    ...["i'm", "we're"].map(subject => `${subject} ${participle}`),
  ].join('|');
}

export const VOCABULARIES: Record<LanguageCode, Vocabulary> = {
  en: {
    fillers: 'um|umm|uh|uhm|erm|hmm|basically|actually|literally',
    openers: 'okay|ok,|alright|all right,|well,|so,|now,|and|you know,|i mean,',
    leadIns:
      "so|ok|all right|well|now|then|just|simply|please|first|next|finally|go ahead and|what you do is|you need to|you have to|you want to|you'll want to|we need to|we have to|we're going to|we are going to|i'm going to|i am going to|i'm gonna|let's",
    statementMarkers: "is|are|was|were|i|i'm|my|we|our",
    imperatives:
      'add|allow|cancel|change|check|choose|click|close|confirm|continue|copy|create|delete|download|drag|edit|enter|fill|find|finish|go|hold|keep|look|make|move|open|paste|pick|press|read|remove|repeat|restart|retry|return|review|save|scroll|search|select|send|set|share|sign|start|submit|swipe|switch|tap|turn|type|use|wait',
    locationPrefixes: 'on the|in the',
    imperativesByPhrase: {
      'click on|click|hit|tap on': 'tap',
      [listNarratedForms('tap', 'tapping')]: 'tap',
      [listNarratedForms('click', 'clicking')]: 'tap',
      [listNarratedForms('choose', 'choosing')]: 'choose',
      [listNarratedForms('enter', 'entering')]: 'enter',
      [listNarratedForms('open', 'opening')]: 'open',
      [listNarratedForms('press', 'pressing')]: 'press',
      [listNarratedForms('scroll', 'scrolling')]: 'scroll',
      [listNarratedForms('select', 'selecting')]: 'select',
      [listNarratedForms('swipe', 'swiping')]: 'swipe',
      [listNarratedForms('type', 'typing')]: 'type',
      'i go|we go|you go': 'go',
    },
    formatSelection: label => `Select “${label}”`,
  },
  de: {
    fillers: 'äh|ähm|öhm|hm|hmm|quasi|sozusagen',
    openers: 'also,|so,|okay|ok,|und',
    leadIns:
      'also|ok|jetzt|nun|dann|bitte|zuerst|danach|als nächstes|zum schluss|so',
    statementMarkers: 'und|oder|ich|wir|mein|meine|meinen|mich|mir|uns',
    imperatives:
      'aktiviere|ändere|bestätige|drücke|füge|geh|gehe|gib|halte|kehre|klicke|lösche|öffne|prüfe|schalte|schließe|scrolle|sende|sieh|speichere|suche|tippe|wähle|warte|wechsle|wische',
    locationPrefixes: 'auf dem|im',
    imperativesByPhrase: {
      'ich tippe|tippe ich|wir tippen|tippen wir|du tippst|tippst du|ich klicke|klicke ich|wir klicken|klicken wir|klicke|klick':
        'tippe',
      'ich öffne|öffne ich|wir öffnen|öffnen wir|du öffnest|öffnest du':
        'öffne',
      'ich wähle|wähle ich|wir wählen|wählen wir|du wählst|wählst du': 'wähle',
      'ich gebe|gebe ich|wir geben|geben wir|du gibst|gibst du': 'gib',
      'ich gehe|gehe ich|wir gehen|gehen wir|du gehst|gehst du': 'gehe',
      'ich scrolle|scrolle ich|wir scrollen|scrollen wir|du scrollst|scrollst du':
        'scrolle',
    },
    formatSelection: label => `Wähle „${label}“`,
  },
  es: {
    fillers: 'eh|ehm|em|mmm|básicamente|o sea,',
    openers: 'bueno|pues|vale,|y',
    leadIns:
      'vale|o sea|entonces|ahora|luego|simplemente|por favor|primero|después|por último',
    statementMarkers: 'y|o|mi|mis|me|nos',
    imperatives:
      'abre|activa|añade|busca|cambia|cierra|comprueba|confirma|continúa|desliza|desplázate|elige|elimina|envía|escribe|espera|guarda|introduce|pulsa|revisa|selecciona|toca|ve|vuelve',
    locationPrefixes: 'en',
    imperativesByPhrase: {
      'vamos a tocar|voy a tocar|hay que tocar|tienes que tocar|tocamos|pulsamos|haz clic en|hacemos clic en':
        'toca',
      'vamos a abrir|voy a abrir|hay que abrir|tienes que abrir|abrimos':
        'abre',
      'vamos a seleccionar|hay que seleccionar|tienes que seleccionar|seleccionamos':
        'selecciona',
      'vamos a escribir|hay que escribir|tienes que escribir|escribimos':
        'escribe',
    },
    formatSelection: label => `Selecciona «${label}»`,
  },
  fr: {
    fillers: 'euh|heu|hum|du coup|en gros,',
    openers: 'alors,|donc|bon,|voilà,|ok,|en fait|et',
    leadIns: "alors|ok|maintenant|puis|ensuite|d'abord|enfin|bon",
    statementMarkers: 'et|ou|puis|je|on|mon|ma|mes',
    imperatives:
      'accédez|activez|ajoutez|allez|appuyez|attendez|balayez|choisissez|confirmez|continuez|enregistrez|envoyez|faites|fermez|modifiez|ouvrez|recherchez|revenez|saisissez|sélectionnez|supprimez|touchez|vérifiez',
    locationPrefixes: 'sur|dans',
    imperativesByPhrase: {
      "on appuie|on va appuyer|il faut appuyer|j'appuie|vous appuyez|on clique|je clique|cliquez":
        'appuyez',
      "on ouvre|on va ouvrir|il faut ouvrir|j'ouvre|vous ouvrez": 'ouvrez',
      'on choisit|on va choisir|il faut choisir|je choisis|vous choisissez':
        'choisissez',
      'on saisit|on va saisir|il faut saisir|je saisis|vous saisissez':
        'saisissez',
    },
    formatSelection: label => `Sélectionnez «\u00a0${label}\u00a0»`,
  },
  it: {
    fillers: 'ehm|eh|mmm|praticamente|diciamo,',
    openers: 'allora|dunque|quindi|ok,|ecco,|e',
    leadIns: 'ok|adesso|poi|per favore|ora|prima|per prima cosa|infine',
    statementMarkers: 'e|o|poi|mio|mia|miei|mi|ci',
    imperatives:
      'aggiungi|apri|attendi|attiva|cerca|chiudi|conferma|continua|controlla|digita|elimina|inserisci|invia|modifica|premi|salva|scegli|scorri|seleziona|tocca|torna|vai|verifica',
    locationPrefixes: 'nella|nel|in',
    imperativesByPhrase: {
      'devi toccare|bisogna toccare|tocchiamo|clicchiamo su|clicca su': 'tocca',
      'devi aprire|bisogna aprire|apriamo|apro': 'apri',
      'devi selezionare|bisogna selezionare|selezioniamo|seleziono':
        'seleziona',
      'devi inserire|bisogna inserire|inseriamo|inserisco': 'inserisci',
    },
    formatSelection: label => `Seleziona «${label}»`,
  },
  nl: {
    fillers: 'eh|ehm|uh|uhm|zeg maar',
    openers: 'dus,|nou,|oké|ok,|en',
    leadIns: 'dus|nou|ok|nu|dan|gewoon|eerst|daarna|vervolgens|tot slot',
    statementMarkers: 'en|of|ik|we|je|mijn',
    imperatives:
      'bekijk|bevestig|bewaar|controleer|druk|ga|kies|open|schakel|scrol|scroll|selecteer|sla|sluit|tik|typ|veeg|verwijder|voeg|voer|vul|wacht|wijzig|zet|zoek',
    locationPrefixes: 'op het|in het',
    imperativesByPhrase: {
      'ik tik|tik ik|we tikken|tikken we|je tikt|ik klik|klik ik|we klikken|klikken we|klik':
        'tik',
      'tik je op|klik je op': 'tik op',
      'ik open|open ik|we openen|openen we|je opent': 'open',
      'ik kies|kies ik|we kiezen|kiezen we|je kiest': 'kies',
      'ik vul|vul ik|we vullen|vullen we|je vult': 'vul',
    },
    formatSelection: label => `Kies ‘${label}’`,
  },
};
