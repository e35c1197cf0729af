import type { compass as english } from '@/services/i18n/locales/en/compass';

export const compass: typeof english = {
  title: 'Dónde estará el Sol',
  event: {
    c1: 'Inicio',
    totalityStart: 'Inicio de\ntotalidad',
    annularityStart: 'Inicio del\nanillo',
    max: 'Máximo',
    totalityEnd: 'Fin de\ntotalidad',
    annularityEnd: 'Fin del\nanillo',
    c4: 'Fin',
    sunrise: 'Amanecer',
    sunset: 'Ocaso',
  },
  turnLeft: '{{degrees}}° a la izquierda',
  turnRight: '{{degrees}}° a la derecha',
  aligned: 'Justo enfrente',
  bearings: 'Rumbo {{heading}} · Sol al {{azimuth}}',
  sunBearing: 'Sol al {{azimuth}}',
  status: {
    waiting: { title: 'Buscando el norte…' },
    disturbed: {
      title: 'Traza un ocho con el móvil',
      message: 'Aléjalo de imanes, coches y barandillas',
    },
    sideways: { title: 'Endereza el móvil', message: 'Sujétalo plano o vertical, no de lado' },
  },
  dial: 'Brújula. La flecha señala al {{azimuth}}.',
  fists_one: '{{count}} puño, con el brazo\u00A0estirado',
  fists_other: '{{count}} puños, con el brazo\u00A0estirado',
  horizon: 'Horizonte',
  overhead: 'Cenit',
  skyline: 'Relieve a {{altitude}}',
  clearView: 'Ningún monte tapa el anillo. Comprueba que no haya árboles ni edificios.',
  tilt: 'Móvil inclinado {{degrees}}°',
  tiltHint: 'A {{degrees}}°, el borde superior del móvil señala dónde estará el Sol.',
  altitude: {
    low: {
      title: 'Necesitas el horizonte libre',
      message: 'El Sol estará muy bajo. Hasta un monte lejano al {{direction}} puede taparlo.',
    },
    overhead: {
      title: 'Casi en la vertical',
      message:
        'La dirección apenas importa. Solo un techo o un árbol sobre ti pueden tapar el Sol.',
    },
  },
  arcHint: 'El arco dorado es el recorrido del Sol en el eclipse.',
  trueBearing: 'Desde el norte geográfico',
  magneticBearing: '{{degrees}}° en una brújula de mano',
  access: {
    undetermined: {
      title: 'Activa la brújula',
      message: 'Usa los sensores de movimiento para orientarte. Nada sale de este móvil.',
    },
    denied: {
      title: 'Sin acceso a los sensores',
      message: 'La brújula los necesita. Puedes permitirlos en los ajustes del móvil.',
    },
    timedOut: {
      title: 'La brújula no responde',
      message: 'Usa estos datos con un mapa o una brújula de mano.',
    },
    noSensor: {
      title: 'Este móvil no tiene brújula',
      message: 'Usa estos datos con un mapa o una brújula de mano.',
    },
  },
  allowMotion: 'Permitir los sensores',
  remote: 'Estás a {{distance}} de este lugar.\nComprueba el horizonte cuando llegues.',
  safety: 'No mires nunca al Sol sin filtros certificados.',
  notVisible: {
    title: 'No se ve desde aquí',
    message: 'No hay ninguna dirección que comprobar. Elige otro eclipse u otro lugar.',
    action: 'Volver al lugar',
  },
};
