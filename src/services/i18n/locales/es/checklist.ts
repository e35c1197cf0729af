import type { checklist as english } from '@/services/i18n/locales/en/checklist';

export const checklist: typeof english = {
  title: 'Prepárate para el eclipse',
  remaining_zero: 'Todo listo',
  remaining_one: '{{count}} cosa por revisar',
  remaining_other: '{{count}} cosas por revisar',
  hint: 'Carga también el móvil. Ese día no necesita cobertura.',
  ready: 'Listo',
  notReady: 'Pendiente',
  filters: {
    message:
      'Un par por persona, con la marca ISO\u00A012312-2 y sin arañazos, pliegues ni agujeros.',
    unchecked: { title: 'Revisa tus gafas de eclipse', action: 'Ya las he revisado' },
    checked: { title: 'Gafas de eclipse revisadas', action: 'Leer las normas de seguridad' },
  },
  position: {
    title: 'Ubicación precisa activada',
    message: 'La guía da las horas del punto en el que estás.',
    action: 'Ver el eclipse desde aquí',
  },
  clock: {
    title: 'Sin errores en el reloj',
    message: 'Cada segundo cuenta: deja la hora del móvil en automático.',
    noFix: 'Para comprobarlo hace falta tu posición. Deja la hora del móvil en automático.',
    action: 'Comprobar de nuevo',
    checked: 'Se ha comparado el reloj con tu última posición.',
  },
  notifications: {
    title: 'Notificaciones activadas',
    message: 'Los avisos llegan incluso con la app cerrada.',
    action: 'Elegir avisos',
  },
  sound: {
    title: 'Sonido de los avisos permitido',
    message: 'Sube el volumen de alarma para los avisos y el multimedia para la voz.',
    noNotifications: 'Podrán sonar cuando permitas las notificaciones.',
  },
};
