import type en from '../en/artist';

export default {
  progress: 'Has valorado {{ratedCount, number}} de {{albumCount, number}}',
  progressLabel: 'Álbumes valorados',
  average: 'Tu media: {{average}}',
  createTierList: 'Crear una tier list',
  albums: 'Álbumes',
  tapToRate: 'Toca uno para valorarlo',
  openAlbum: 'Abrir {{title}}',
  notRated: 'Sin valorar',
  rateHint: 'Muestra las estrellas para valorar este álbum',
  ratingOf: 'Tu valoración de {{title}}',
  emptyTitle: 'Aún no hay álbumes',
  emptyMessage:
    'El catálogo no tiene álbumes de este artista. Puedes añadir uno.',
  addAlbum: 'Añadir un álbum',
} satisfies typeof en;
