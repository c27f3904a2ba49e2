import type en from '../en/discover';

export default {
  title: 'Descubrir',
  genreReason: 'Porque escuchas {{genre}}',
  friendReason_one: 'Le gusta a un amigo',
  friendReason_other: 'Les gusta a {{count, number}} amigos',
  dismissAlbum: 'Descartar {{title}}',
  emptyTitle: 'Nada nuevo en tus géneros',
  emptyMessage: 'Añade otro género favorito para recibir más recomendaciones.',
  changeGenres: 'Cambiar los géneros',
  guestTitle: 'Encuentra tu próximo álbum',
  guestMessage:
    'Busca cualquier álbum o inicia sesión para recibir recomendaciones de tus géneros favoritos.',
} satisfies typeof en;
