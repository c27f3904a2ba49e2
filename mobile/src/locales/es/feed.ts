import type en from '../en/feed';

export default {
  log: 'ha escuchado',
  relisten: 'ha vuelto a escuchar',
  review: 'ha reseñado',
  tierlist: 'ha creado una tier list',
  ranking: 'ha creado un ranking',
  postOptions: 'Más opciones de esta publicación de {{handle}}',
  report: 'Denunciar',
  shareAlbum: 'Compartir una historia de {{title}}',
  commonFriends: 'Amigos en común',
  commonFriendCount_one: '{{count, number}} amigo en común',
  commonFriendCount_other: '{{count, number}} amigos en común',
  emptyTitle: 'Tu feed está vacío',
  emptyMessage:
    'Sigue a otras personas para ver lo que escuchan, reseñan y clasifican.',
  suggestions: 'Sugerencias para ti',
  sharedGenres: 'También escucha {{genres}}',
  findPeople: 'Buscar gente',
  guestTitle: 'Mira lo que escuchan tus amigos',
  guestMessage:
    'Inicia sesión para seguir a otras personas y ver sus escuchas, reseñas y listas.',
} satisfies typeof en;
