import type { alerts as english } from '@/services/i18n/locales/en/alerts';

export const alerts: typeof english = {
  title: 'Avisos',
  channel: { general: 'Avisos del eclipse', alarm: 'Alarma para ponerse las gafas' },
  silentSwitch:
    'Quita el modo Silencio y los modos de concentración del iPhone, o los avisos no sonarán.',
  kind: {
    dayBefore: 'El día anterior',
    hourBefore: 'Una hora antes',
    tenMinBefore: 'Diez minutos antes',
    totalityStart: 'Inicio de la totalidad',
    totalityEnd: 'La totalidad se acaba',
  },
  kindHint: {
    totalityStart: 'Solo donde el eclipse es total',
    totalityEnd: '15 segundos antes de ponerse las gafas',
  },
  settingsNote: 'Los avisos de cada lugar se activan en su pantalla. No necesitan conexión.',
  place: {
    switch: 'Avisos de este lugar',
    isOn: 'Avisos activados',
    filtersOnAt: 'Ponte las gafas a las {{time}}',
    followsGuide:
      'Los avisos de la totalidad son ahora los del lugar donde estás, como en la guía.',
    unsaved: 'Se guardará el lugar',
    off: 'No necesitan conexión',
    scheduled_one: '{{count}} aviso programado',
    scheduled_other: '{{count}} avisos programados',
    localTime: 'Hora local, {{offset}}',
    otherEclipse: 'Para el próximo eclipse aquí, el {{date}}.',
    reason: {
      scheduling: 'Programando…',
      permission: 'Notificaciones desactivadas',
      overLimit: 'No caben: hay demasiados lugares con avisos',
      failed: 'No se han podido programar',
      kindsDisabled: 'Los avisos que quedan están desactivados en Ajustes',
      replacedByGuide: 'Los avisos de la totalidad siguen ahora a la guía',
      allElapsed: 'No quedan avisos de este eclipse',
      noEclipse: 'Ningún eclipse futuro se verá desde aquí',
    },
  },
  none: {
    title: 'Ningún lugar tiene avisos',
    offer: 'Activarlos para {{place}}',
  },
  test: {
    send: 'Enviar un aviso de prueba',
    sent: 'El aviso llegará en {{seconds}} segundos. Bloquea el móvil para comprobar que lo oyes.',
    denied: 'Las notificaciones no están permitidas.',
    failed: 'No se ha podido programar el aviso de prueba.',
  },
  problem: {
    settingsUnavailable: 'Abre los ajustes del móvil y elige Umbrario.',
    denied: {
      title: 'Notificaciones desactivadas',
      message: 'No recibirás avisos hasta que permitas las notificaciones.',
    },
    undetermined: {
      title: 'Los avisos necesitan tu permiso',
      message: 'No recibirás avisos hasta que permitas las notificaciones.',
      action: 'Permitir notificaciones',
    },
    inexact: {
      title: 'Los avisos pueden llegar tarde',
      message: 'Permite «Alarmas y recordatorios» para que el móvil no los retrase.',
    },
    soundOff: {
      title: 'Los avisos no suenan',
      message: 'Activa «Sonidos» en los ajustes de notificaciones de Umbrario.',
    },
    silentChannel: {
      title: 'La alarma de las gafas no suena',
      message: 'Ponle sonido a «Alarma para ponerse las gafas» en los ajustes de notificaciones.',
    },
    doNotDisturb: {
      title: '«No molestar» está activado',
      message: 'Puede silenciar los avisos. Desactívalo hasta que acabe el eclipse.',
    },
    failed: {
      title: 'No se han actualizado los avisos',
      message: 'El móvil ha rechazado el cambio y puede que falte alguno.',
    },
    overLimit: {
      title_one: 'No caben los avisos de {{count}} lugar',
      title_other: 'No caben los avisos de {{count}} lugares',
      message: 'Sin avisos: {{places}}. El móvil limita su número: desactiva los de otro lugar.',
      more: '{{places}} y {{count}} más',
    },
  },
  notification: {
    start: 'Inicio del eclipse: {{time}} ({{offset}}).',
    dayBefore: {
      title: '{{place}}: eclipse mañana',
      glasses: 'Prepara unas gafas de eclipse con certificado ISO 12312-2.',
    },
    hourBefore: {
      title: '{{place}}: eclipse en una hora',
      view: 'Busca una vista despejada hacia el {{direction}}.',
    },
    tenMinBefore: {
      title: '{{place}}: eclipse en diez minutos',
      interval: 'Mira al Sol solo con gafas de eclipse.',
      throughout:
        'Lleva las gafas de eclipse todo el tiempo: no hay ningún momento seguro sin ellas.',
    },
    totalityStart: {
      title: '{{place}}: empieza la totalidad',
      interval: 'Sigue con las gafas puestas hasta que el Sol esté cubierto del todo.',
      throughout:
        'Sigue con las gafas puestas todo el tiempo. Aquí la totalidad es demasiado breve.',
    },
    totalityEndFiltered: {
      title: 'Sigue con las gafas puestas · {{place}}',
      body: 'La totalidad está a punto de acabar.',
    },
    totalityEnd: {
      title: 'Ponte las gafas ya · {{place}}',
      body: 'La totalidad está a punto de acabar. No esperes al primer rayo de sol.',
    },
    test: {
      title: 'Aviso de prueba',
      body: 'Así sonará el aviso «Ponte las gafas ya».',
    },
  },
};
