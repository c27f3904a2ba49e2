import type en from '../en/notifications';

export default {
  open: 'Abrir',
  intro: 'Elige de qué te avisa Fullspin.',
  messageToggle: 'Mensajes',
  followerToggle: 'Nuevos seguidores',
  followRequestToggle: 'Solicitudes de seguimiento',
  likeToggle: '«Me gusta» en tus reseñas',
  message: '{{handle}} te ha enviado un mensaje',
  follower: '{{handle}} ha empezado a seguirte',
  followRequest: '{{handle}} quiere seguirte',
  like: 'A {{handle}} le gusta tu reseña',
} satisfies typeof en;
