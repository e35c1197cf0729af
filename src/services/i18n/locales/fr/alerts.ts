import type { alerts as english } from '@/services/i18n/locales/en/alerts';

export const alerts: typeof english = {
  title: 'Alertes',
  channel: { general: 'Alertes d’éclipse', alarm: 'Alarme lunettes' },
  silentSwitch:
    'Désactivez le mode silencieux et le mode Concentration de votre iPhone, sinon les alertes ne sonneront pas.',
  kind: {
    dayBefore: 'La veille',
    hourBefore: 'Une heure avant',
    tenMinBefore: 'Dix minutes avant',
    totalityStart: 'Début de la totalité',
    totalityEnd: 'La totalité s’achève',
  },
  kindHint: {
    totalityStart: 'Là où l’éclipse est totale',
    totalityEnd: '15 secondes avant de remettre les lunettes',
  },
  settingsNote:
    'Les alertes s’activent lieu par lieu, sur l’écran de chacun. Elles fonctionnent sans réseau.',
  place: {
    switch: 'Alertes pour ce lieu',
    isOn: 'Alertes activées',
    filtersOnAt: 'Lunettes à remettre à {{time}}',
    followsGuide: 'Les alertes de totalité suivent maintenant le guide en direct, là où vous êtes.',
    unsaved: 'Enregistre aussi ce lieu',
    off: 'Elles fonctionnent sans réseau',
    scheduled_one: '{{count}} alerte programmée',
    scheduled_other: '{{count}} alertes programmées',
    localTime: 'Heure locale, {{offset}}',
    otherEclipse: 'Pour la prochaine éclipse ici, le {{date}}.',
    reason: {
      scheduling: 'Programmation…',
      permission: 'Notifications non autorisées',
      overLimit: 'Trop de lieux ont des alertes',
      failed: 'Impossible de les programmer',
      kindsDisabled: 'Les alertes à venir sont désactivées dans les réglages',
      replacedByGuide: 'Les alertes de totalité suivent le guide en direct',
      allElapsed: 'Il ne reste aucune alerte pour cette éclipse',
      noEclipse: 'Aucune éclipse à venir n’est visible d’ici',
    },
  },
  none: {
    title: 'Aucun lieu n’a d’alertes',
    offer: 'Les activer pour {{place}}',
  },
  test: {
    send: 'Envoyer une alerte de test',
    sent: 'L’alerte de test arrive dans {{seconds}} secondes. Verrouillez votre téléphone pour vérifier que vous l’entendez.',
    denied: 'Les notifications ne sont pas autorisées.',
    failed: 'Impossible de programmer l’alerte de test.',
  },
  problem: {
    settingsUnavailable: 'Ouvrez les réglages de votre téléphone et choisissez Umbrario.',
    denied: {
      title: 'Notifications désactivées',
      message: 'Autorisez les notifications pour recevoir les alertes d’éclipse.',
    },
    undetermined: {
      title: 'Les alertes sont à autoriser',
      message: 'Autorisez les notifications pour recevoir les alertes d’éclipse.',
      action: 'Autoriser les notifications',
    },
    inexact: {
      title: 'Les alertes peuvent tarder',
      message: 'Autorisez «\u00A0Alarmes et rappels\u00A0» pour les recevoir à l’heure.',
    },
    soundOff: {
      title: 'Les alertes ne sonnent pas',
      message: 'Activez les sons dans les réglages de notification d’Umbrario.',
    },
    silentChannel: {
      title: 'L’alarme des lunettes est muette',
      message:
        'Attribuez un son à «\u00A0Alarme lunettes\u00A0» dans les réglages de notification d’Umbrario.',
    },
    doNotDisturb: {
      title: '«\u00A0Ne pas déranger\u00A0» est activé',
      message: 'Ce mode peut couper le son des alertes. Désactivez-le jusqu’à la fin de l’éclipse.',
    },
    failed: {
      title: 'Les alertes n’ont pas été mises à jour',
      message: 'Votre téléphone a refusé la modification\u00A0: il peut en manquer.',
    },
    overLimit: {
      title_one: 'Un lieu reste sans alertes',
      title_other: '{{count}} lieux restent sans alertes',
      message:
        '{{places}}\u00A0: votre téléphone limite le nombre d’alertes. Désactivez celles d’un autre lieu.',
      more: '{{places}} et {{count}} de plus',
    },
  },
  notification: {
    start: 'L’éclipse commence à {{time}} ({{offset}}).',
    dayBefore: {
      title: '{{place}}\u00A0: éclipse demain',
      glasses: 'Emportez des lunettes spéciales éclipse, marquées CE et ISO 12312-2.',
    },
    hourBefore: {
      title: '{{place}}\u00A0: éclipse dans une heure',
      view: 'Trouvez une vue dégagée vers {{direction}}.',
    },
    tenMinBefore: {
      title: '{{place}}\u00A0: éclipse dans dix minutes',
      interval: 'Ne regardez le Soleil qu’avec des lunettes spéciales éclipse.',
      throughout:
        'Gardez vos lunettes spéciales éclipse du début à la fin\u00A0: ne regardez jamais à l’œil nu.',
    },
    totalityStart: {
      title: '{{place}}\u00A0: début de la totalité',
      interval: 'Gardez vos lunettes tant que le Soleil n’est pas entièrement caché.',
      throughout:
        'Gardez vos lunettes du début à la fin. Ici, la totalité est trop brève pour les enlever sans danger.',
    },
    totalityEndFiltered: {
      title: 'Gardez vos lunettes · {{place}}',
      body: 'La totalité va s’achever.',
    },
    totalityEnd: {
      title: 'Remettez vos lunettes · {{place}}',
      body: 'La totalité va s’achever. N’attendez pas le premier rayon de Soleil.',
    },
    test: {
      title: 'Alerte de test',
      body: 'L’alerte «\u00A0Remettez vos lunettes\u00A0» sonnera ainsi.',
    },
  },
};
