import type en from '../en/moderation';

export default {
  reportTitle: 'Denunciar',
  questions: {
    review: '¿Qué problema tiene esta reseña?',
    message: '¿Qué problema tiene este mensaje?',
    profile: '¿Qué problema tiene este perfil?',
    list: '¿Qué problema tiene esta lista?',
  },
  reason: 'Motivo',
  reasons: { spam: 'Spam', abuse: 'Abuso', other: 'Otro motivo' },
  noteLabel: 'Nota para los moderadores (opcional)',
  sendReport: 'Enviar denuncia',
  reportExplanation:
    'Los moderadores ven lo que denuncias, tu nombre de usuario y tu nota. A su autor no se le dice quién lo denunció.',
  reportSent: 'Denuncia enviada. Gracias.',

  title: 'Moderación',
  tabs: { reports: 'Denuncias', hidden: 'Ocultos', suspended: 'Suspendidos' },
  targetTypes: {
    review: 'Reseña',
    message: 'Mensaje',
    profile: 'Foto y biografía del perfil',
    list: 'Lista',
  },
  hiddenLabel: 'Contenido oculto',
  removedLabel: 'Su autor retiró el contenido',
  suspendedLabel: 'En suspensión',
  reportedBy: 'Denuncia de {{handle}}',
  actions: {
    hide: 'Ocultar contenido',
    dismiss: 'Desestimar',
    suspend: 'Suspender cuenta',
    suspendAndHide: 'Suspender y ocultar contenido',
  },
  outcomes: {
    hide: 'Contenido oculto',
    dismiss: 'Denuncia desestimada',
    suspend: 'Cuenta suspendida',
    suspendAndHide: 'Cuenta suspendida y contenido oculto',
  },
  suspendTitle: '¿Suspender a {{handle}}?',
  suspendMessage:
    'Podrá seguir leyendo, pero no publicar, valorar ni enviar mensajes hasta que un moderador reactive su cuenta.',
  restore: 'Volver a mostrar',
  restored: 'Ya no está oculto',
  reinstate: 'Reactivar',
  reinstateUser: 'Reactivar a {{handle}}',
  reinstated: 'Suspensión levantada',
  noReportsTitle: 'No hay denuncias abiertas',
  noReportsMessage:
    'Las denuncias nuevas aparecen aquí, primero las más antiguas.',
  noHiddenTitle: 'No hay nada oculto',
  noHiddenMessage:
    'El contenido oculto aparece aquí para que puedas volver a mostrarlo.',
  noSuspensionsTitle: 'No hay cuentas suspendidas',
  noSuspensionsMessage:
    'Las cuentas suspendidas aparecen aquí para que puedas reactivarlas.',
} satisfies typeof en;
