import type { guide as english } from '@/services/i18n/locales/en/guide';

export const guide: typeof english = {
  title: 'Guide en direct',
  localTime: 'Heure locale, {{offset}}',
  subtitle: {
    positionFix: 'Position confirmée par GPS',
    userConfirmation: 'Position confirmée par vous',
    assumed: 'Position non confirmée',
  },
  phase: {
    notVisible: 'Non visible d’ici',
    early: 'Aujourd’hui',
    before: 'C’est pour bientôt',
    partial: 'Phase partielle',
    totality: 'Totalité',
    annularity: 'Anneau de feu',
    after: 'Éclipse terminée',
    sunset: 'Le Soleil est couché',
  },
  endedAt: 'Elle s’est achevée ici à {{time}}',
  setAt: 'Fin de l’éclipse à {{time}}',
  notVisibleMessage:
    'Cette éclipse n’est pas visible de ce point\u00A0: elle n’a pas de guide en direct.',
  countdown: {
    c1: 'Début de l’éclipse dans',
    totalityStart: 'Début de la totalité dans',
    annularityStart: 'Début de l’anneau dans',
    max: 'Maximum dans',
    totalityEnd: 'Fin de la totalité dans',
    annularityEnd: 'Fin de l’anneau dans',
    c4: 'Fin de l’éclipse dans',
    sunrise: 'Lever du Soleil dans',
    sunset: 'Coucher du Soleil dans',
    unfilteredStart: 'Début de la totalité dans',
    unfilteredEnd: 'Lunettes à remettre dans',
  },
  /** The feminine singulars are spelt out, because a voice may read "1" as "un". */
  duration: {
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    hours_one: 'une heure',
    hours_other: '{{count}} heures',
    minutes_one: 'une minute',
    minutes_other: '{{count}} minutes',
    seconds_one: 'une seconde',
    seconds_other: '{{count}} secondes',
    separator: ' et ',
    shortHours: '{{hours}} h {{minutes}} min',
    shortMinutes: '{{minutes}} min',
  },
  instruction: {
    filtered: 'Portez vos lunettes',
    urgent: 'Remettez vos lunettes',
    unfiltered: 'Sans lunettes',
    ending: 'Lunettes en main',
  },
  reason: {
    totality: 'Tant que le Soleil est entièrement caché. Remettez-les au premier éclat.',
    ending: 'Le Soleil va bientôt réapparaître. Remettez-les avant zéro.',
    beforeTotality: 'Gardez-les jusqu’au signal du guide, même s’il fait très sombre.',
    afterTotality: 'Le Soleil réapparaît. Gardez-les jusqu’à la fin de l’éclipse.',
    cannotRevoke: 'Gardez cet écran ouvert pour suivre la totalité.',
    verifying: 'Un instant. Le guide vérifie l’horloge et votre rappel.',
    clockWrong: 'Ce téléphone n’est pas à l’heure\u00A0: le guide ne peut pas minuter la totalité.',
    stopped: 'Le guide est arrêté. Démarrez-le pour savoir quand les enlever.',
    annular: 'Une éclipse annulaire ne se regarde jamais à l’œil nu, même pendant l’anneau.',
    partial: 'Ici, le Soleil n’est jamais entièrement caché\u00A0: ne les enlevez à aucun moment.',
    limit: 'En limite de la bande, ne les enlevez à aucun moment.',
    mismatch: 'Le verdict officiel et ce point exact diffèrent. Ne les enlevez à aucun moment.',
    nearLimit: 'Ce point est trop près du bord de la bande pour les enlever sans danger.',
    fixRequired: 'Si près du bord de la bande, seul le GPS peut dire quand les enlever.',
    unconfirmed:
      'Gardez-les, même pendant la totalité, tant que votre position n’est pas confirmée.',
    notVisible: 'Ne regardez jamais le Soleil sans lunettes spéciales éclipse.',
    notLive: 'Éclipse ou non, ne regardez jamais le Soleil sans protection adaptée.',
  },
  explanation: {
    nearLimit: {
      title: 'Pourquoi les garder\u00A0?',
      message:
        'Si près de la limite, le Soleil peut briller par les vallées de la Lune à tout instant de la totalité. Avancez dans la bande.',
    },
    limit: {
      title: 'Trop près pour trancher',
      message:
        'Ici, tout se joue à quelques centaines de mètres, et le bord irrégulier de la Lune peut laisser passer le Soleil. Avancez dans la bande.',
    },
    locationOutsidePath: {
      title: 'Ce point est hors de la bande',
      message:
        'Le verdict officiel vaut pour le centre-ville. Ici, une partie du Soleil reste visible du début à la fin.',
    },
    locationInsidePath: {
      title: 'Officiellement partielle',
      message:
        'D’après le calcul, ce point est tout juste dans la bande, mais le verdict officiel de la commune prime.',
    },
  },
  early: {
    title: 'Le guide démarre à {{time}}',
    message:
      'Ouvrez-le à cette heure\u00A0: il annonce chaque étape à voix haute, même depuis votre poche.',
  },
  unavailable: {
    title: 'Pas d’éclipse aujourd’hui',
    message:
      'Le guide en direct démarre une heure avant une éclipse et annonce chaque étape à voix haute.',
  },
  session: {
    start: 'Démarrer le guide',
    stop: 'Arrêter le guide',
    running: 'Le guide en direct est actif',
  },
  service: {
    title: 'Le guide en direct est actif',
    body: 'Il suit votre position et vous parle jusqu’à la fin de l’éclipse.',
  },
  nextEclipse: 'Prochaine\u00A0: {{date}}',
  presence: {
    question: 'Êtes-vous à ce point exact\u00A0?',
    waitingForFix: 'GPS en attente. Restez à ciel ouvert.',
    ruledOut:
      'Votre dernière position GPS est trop loin d’ici. En attente d’une nouvelle position.',
    confirm: 'J’y suis',
    confirmedTitle: 'Vous avez indiqué être à ce point',
    confirmedMessage: 'Cela vaut trois heures, ou jusqu’à ce que le GPS vous localise.',
    undo: 'Je n’y suis pas',
  },
  clock: {
    fast: 'L’horloge a {{duration}} d’avance',
    slow: 'L’horloge a {{duration}} de retard',
    message: 'Activez la date et l’heure automatiques dans les réglages du téléphone.',
    clear: 'J’ai corrigé l’heure',
  },
  background: {
    title: 'Gardez cet écran ouvert',
    message: 'Verrouillé, le téléphone ne peut pas vous dire de remettre vos lunettes.',
    advice: 'Gardez cet écran ouvert.',
    cause: {
      speechFailed: 'La voix ne fonctionne pas',
      muted: 'La voix est coupée',
      noBackgroundWatch: 'En arrière-plan, la voix a besoin du GPS',
    },
    readyTitle: 'Vous pouvez verrouiller l’écran',
    readyMessage: 'La voix continue dans votre poche ou pendant vos photos.',
    videoMessage: 'Elle se tait pendant une vidéo.',
  },
  observation: {
    crescents: {
      title: 'Des croissants au sol',
      message:
        'Regardez sous un arbre. Chaque tache de lumière est devenue un petit croissant de Soleil.',
    },
    light: {
      title: 'Lumière étrange, air plus frais',
      message: 'Les couleurs pâlissent, les ombres deviennent plus nettes et l’air fraîchit.',
    },
    shadowBands: {
      title: 'Ombres volantes',
      message: 'Guettez de légères bandes qui ondulent sur un mur clair ou sur le sol.',
    },
    horizon: {
      title: 'Un crépuscule tout autour',
      message: 'Faites un tour sur vous-même. Tout l’horizon rougeoie.',
    },
    planets: {
      title: 'Des planètes en plein jour',
      nearSun: '{{planet}} est tout près du Soleil.',
      direction: '{{planet}} est vers {{direction}}, à {{altitude}} degrés de hauteur.',
    },
  },
  planet: {
    mercury: 'Mercure',
    venus: 'Vénus',
    mars: 'Mars',
    jupiter: 'Jupiter',
    saturn: 'Saturne',
  },
  milestone: {
    unfilteredStart: 'Sans lunettes',
    unfilteredStartDetail: 'Juste après le dernier rayon',
    unfilteredEnd: 'Lunettes à remettre',
    unfilteredEndDetail: 'Alerte vocale 15\u00A0s avant',
  },
  safetyPanel: {
    title: 'Protégez vos yeux',
    optics: 'Appareils photo et jumelles exigent leur propre filtre solaire.',
    filterRule:
      'Ne regardez le Soleil qu’avec des lunettes spéciales éclipse (CE, ISO\u00A012312-2), jamais avec des lunettes de soleil.',
    annular:
      'Une éclipse annulaire ne se regarde jamais à l’œil nu. Gardez vos lunettes ISO\u00A012312-2.',
    unfilteredStart:
      'Gardez vos lunettes ISO\u00A012312-2 tant que la moindre partie du Soleil brille.',
    unfilteredEnd:
      'Remettez vos lunettes ISO\u00A012312-2 au premier rayon, même s’il est en avance.',
  },
  voice: {
    mute: 'Couper la voix',
    unmute: 'Activer la voix',
    test: 'Tester la voix',
    testHint: 'Montez d’abord le volume',
    mutedHint: 'La voix est coupée\u00A0: le guide ne fera que vibrer.',
    failed: 'Ce téléphone n’a pas pu parler. Vérifiez ses réglages de synthèse vocale.',
    vibrationHint: 'Huit vibrations rapides\u00A0: remettez vos lunettes.',
  },
  banner: { open: 'Ouvrir le guide en direct', setPosition: 'Touchez pour la confirmer.' },
  /** "Enlever" and not "retirer": in a crowd, "retirez" sounds like "remettez". */
  speech: {
    test: 'Voici la voix du guide de l’éclipse. Si vous l’entendez bien, tout est prêt.',
    unfilteredStart: 'Enlevez vos lunettes, si le Soleil est entièrement caché.',
    endWarning: 'Lunettes à remettre dans {{duration}}. Préparez-vous.',
    unfilteredEnd: 'Lunettes\u00A0! Remettez vos lunettes tout de suite.',
    advice: {
      filtered: 'Gardez vos lunettes.',
      waitForCue: 'Gardez vos lunettes jusqu’à mon signal.',
      noSafeMoment: 'Gardez vos lunettes. Ici, ne regardez jamais à l’œil nu.',
      unconfirmed: 'Gardez vos lunettes. Votre position n’est pas confirmée. Consultez l’écran.',
      clockWrong: 'Gardez vos lunettes. Ce téléphone n’est pas à l’heure. Consultez l’écran.',
      totality:
        'La totalité est en cours. Vous pouvez regarder tant que le Soleil est entièrement caché.',
    },
    arrival: {
      c1: 'L’éclipse a commencé.',
      totalityStart: 'La totalité commence à cet endroit.',
      annularityStart: 'L’anneau s’est formé.',
      max: 'C’est le maximum.',
      totalityEnd: 'La totalité est terminée.',
      annularityEnd: 'L’anneau s’est rompu.',
      c4: 'L’éclipse est terminée.',
      sunrise: 'Le Soleil se lève.',
      sunset: 'Le Soleil est couché.',
    },
  },
  rehearsal: {
    title: 'Répétition',
    subtitle: '{{place}} · Pas la vraie éclipse',
    rowTitle: 'Faire une répétition',
    rowSubtitle: '2\u00A0min, avec voix et vibrations',
    warning: 'Essai · Ne regardez pas le Soleil',
    start: 'Lancer la répétition',
    restart: 'Recommencer',
    stop: 'Arrêter',
    readyTitle: 'Deux minutes',
    readyLabel: 'Toute l’éclipse en',
    finishedTitle: 'Et voilà',
    finishedLabel: 'Fin de la répétition',
    unavailableTitle: 'Pas de répétition pour l’instant',
    unavailableMessage:
      'Une vraie éclipse est en cours ou va commencer. Une répétition pourrait être prise pour de vraies consignes.',
    spokenStep: 'Répétition. {{step}}',
    spokenIntro: 'Ceci est une répétition. Ne regardez pas le Soleil.',
    step: {
      ready: 'Écoutez et ressentez chaque signal pour le reconnaître le jour\u00A0J.',
      intro: 'À cet instant, vous mettriez vos lunettes d’éclipse.',
      partial: 'La Lune avance sur le Soleil. Vous garderiez vos lunettes.',
      approach: 'Les dernières secondes. Vous auriez encore vos lunettes.',
      unfiltered: 'Le Soleil est entièrement caché. À cet instant, vous les enlèveriez.',
      endWarning: 'Voici l’alerte. Vous prépareriez vos lunettes.',
      filtered: 'À cet instant, vous les remettriez sans attendre.',
      annularity: 'L’anneau. Jamais à l’œil nu\u00A0: vous les garderiez.',
      peak: 'Le maximum. Jamais à l’œil nu\u00A0: vous les garderiez.',
      closing: 'La Lune s’éloigne. Vous les garderiez jusqu’à la fin.',
      finished: 'Le jour\u00A0J, ouvrez le guide en direct une heure avant l’éclipse.',
    },
  },
};
