import type en from '../en/search';

export default {
  label: 'Álbumes, artistas, gente',
  albumTab: 'Álbumes',
  artistTab: 'Artistas',
  userTab: 'Usuarios',
  catalogueUnreachable: 'No se puede acceder al catálogo de música',
  tooShort: 'Escribe al menos {{limit}} caracteres',
  tooShortHint: 'Si el título tiene un solo carácter, añade el artista.',
  noResults: 'No hay resultados para «{{query}}»',
  noResultsHint: 'Revisa cómo lo has escrito o usa menos palabras.',
  onThisPhone: 'En este teléfono',
  recent: 'Búsquedas recientes',
  clearRecent: 'Borrar',
  clearRecentLabel: 'Borrar las búsquedas recientes',
  addMissingAlbum: 'Añadir un álbum que falta',
  addAlbumTitle: 'Añadir álbum',
  addAlbumIntro:
    'Puedes registrarlo al momento. Los demás lo verán en tus escuchas, pero no en su búsqueda.',
  artist: 'Artista',
  albumTitle: 'Título',
  year: 'Año (opcional)',
  genre: 'Género (opcional)',
  noGenre: 'Sin género',
  likelyMatches: '¿Es alguno de estos?',
  addAlbum: 'Añadir álbum',
} satisfies typeof en;
