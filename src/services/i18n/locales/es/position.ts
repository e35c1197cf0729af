import type { position as english } from '@/services/i18n/locales/en/position';

export const position: typeof english = {
  problem: {
    undetermined: {
      title: 'Falta el permiso de ubicación',
      message: 'Concédelo para tener las horas del punto donde estás.',
    },
    denied: {
      title: 'Sin permiso de ubicación',
      message: 'Concédelo en los ajustes del móvil para tener las horas del punto donde estás.',
    },
    serviceOff: {
      title: 'La ubicación está desactivada',
      message: 'Activa la ubicación del móvil para tener las horas del punto donde estás.',
    },
    approximate: {
      title: 'Sin ubicación exacta',
      message: 'Una posición aproximada puede errar en kilómetros. Activa la ubicación exacta.',
    },
  },
  action: {
    undetermined: 'Permitir ubicación',
    denied: 'Abrir ajustes',
    serviceOff: 'Activar ubicación',
    approximate: 'Usar ubicación exacta',
  },
  timeout: {
    title: 'Aún no hay señal GPS',
    message: 'Sal a cielo abierto y vuelve a intentarlo, o busca una localidad.',
  },
  slowFix: 'Puede tardar un minuto; menos a cielo abierto.',
  deniedHint: 'Sin acceso a tu ubicación. Busca una localidad o usa el mapa.',
  settingsUnavailable: 'No se han podido abrir los ajustes del móvil.',
};
