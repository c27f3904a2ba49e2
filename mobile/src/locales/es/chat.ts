import type en from '../en/chat';

export default {
  title: 'Mensajes',
  titleWithUnread: 'Mensajes, {{unread, number}} sin leer',
  unread: '{{unread, number}} sin leer',
  message: 'Mensaje',
  send: 'Enviar',
  ownPreview: 'Tú: {{body}}',
  emptyTitle: 'Aún no hay mensajes',
  emptyMessage:
    'Abre el perfil de alguien a quien sigas, o que te siga, y toca «Mensaje».',
  seeFollowing: 'Gente a la que sigues',
  emptyThread: 'Saluda o recomienda un álbum.',
  viewProfile: 'Ver perfil',
  sending: 'Enviando…',
  read: 'Leído',
  hidden: 'Oculto por un moderador',
  notSent: 'No enviado: toca para reintentar',
  hasUnsent: 'Mensaje no enviado',
  rejected: 'No enviado. {{reason}}',
  report: 'Denunciar mensaje',
} satisfies typeof en;
