import type { places as english } from '@/services/i18n/locales/en/places';

export const places: typeof english = {
  save: 'Guardar lugar',
  edit: 'Editar lugar guardado',
  saved: 'Guardado en tus lugares. Vuelve atrás para\u00A0añadir\u00A0otro.',
  removed: 'Has quitado {{label}}',
  removedLastAlerts: 'Has quitado {{label}}. Ya no hay ningún lugar con avisos.',
  editNamed: 'Renombrar o quitar {{label}}',
  undo: 'Deshacer',
  limitReached: 'Puedes guardar hasta {{limit}} lugares. Quita alguno para hacer sitio.',
  sheet: {
    title: 'Lugar guardado',
    name: 'Nombre',
    length: '{{length}} / {{limit}}',
    error: {
      empty: 'Ponle un nombre a este lugar.',
      tooLong: 'Usa {{limit}} caracteres como máximo.',
    },
    keepName: 'Mantener el nombre anterior',
    makePrimary: 'Elegir como lugar principal',
    isPrimary: 'Tu lugar principal',
    primaryHint: 'La cuenta atrás y el widget siguen su próximo eclipse.',
    remove: 'Quitar de tus lugares',
  },
  storage: {
    failedWrite: {
      title: 'Tus últimos cambios no se han guardado',
      message: 'Puede que el móvil no tenga espacio. Libera un poco antes de cerrar Umbrario.',
      toast: 'No se ha podido guardar el cambio en el móvil.',
    },
    failedRead: {
      title: 'No se han podido cargar algunos datos',
      message:
        'Siguen como estaban. Hasta que se carguen, puede que algunos cambios no se conserven.',
    },
    newerVersion: {
      title: 'Hay datos de una versión más reciente',
      message:
        'Siguen como estaban. Actualiza Umbrario para verlos. Hasta entonces, puede que algunos cambios no se conserven.',
    },
    corrupt: {
      title_one: 'Hay {{count}} elemento dañado',
      title_other: 'Hay {{count}} elementos dañados',
      message:
        'Lo demás está a salvo y queda una copia en el móvil. Revisa tus lugares y tus ajustes.',
      acknowledge: 'Entendido',
    },
  },
  crash: {
    title: 'Algo ha fallado',
    message:
      'Tus lugares guardados están a salvo. Si hay un eclipse en curso, no te quites las gafas de eclipse.',
    action: 'Volver al inicio',
  },
};
