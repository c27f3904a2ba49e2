import type {
  DateOrder,
  ImportFormat,
  ScoreScale,
} from '@fullspin/contract/imports';

import type { FieldName } from '../types';

/** Column names are compared by name key, so case, accents, spacing and punctuation are ignored. */
export interface TableFormat {
  /** The columns that identify the format, besides an artist and a title. */
  signature: string[];
  /** The possible names of each field's column, in order of preference. */
  columnNames: Partial<Record<FieldName, string[]>>;
  scale?: ScoreScale;
  defaultDateOrder?: DateOrder;
  unratedScore?: number;
  /** Matches the `wishlist` field of a row that goes to Listen Later. */
  wishlistPattern?: RegExp;
  hasHtmlEntities?: boolean;
  hasReviewMarkup?: boolean;
  hasFormulaEscapes?: boolean;
}

/** A file has the first format that matches its header. */
export const TABLE_FORMATS: Record<ImportFormat, TableFormat> = {
  fullspin: {
    signature: ['Fullspin Album ID'],
    columnNames: {
      albumId: ['Fullspin Album ID'],
      artist: ['Artist'],
      title: ['Album'],
      year: ['Year'],
      score: ['Stars'],
      listenDate: ['Date'],
      ratingDate: ['Rated At'],
      relisten: ['Relisten'],
      review: ['Review'],
      spoilers: ['Spoilers'],
      wishlist: ['Added At'],
      note: ['Note'],
    },
    scale: 5,
    wishlistPattern: /./,
    hasFormulaEscapes: true,
  },
  rateyourmusic: {
    signature: ['RYM Album'],
    columnNames: {
      artistPrefix: ['First Name'],
      artist: ['Last Name'],
      romanisedArtistPrefix: ['First Name localized'],
      romanisedArtist: ['Last Name localized'],
      title: ['Title'],
      year: ['Release Date'],
      score: ['Rating'],
      wishlist: ['Ownership'],
      reviewTitle: ['Review Title'],
      review: ['Review'],
    },
    scale: 10,
    unratedScore: 0,
    wishlistPattern: /^w$/i,
    hasHtmlEntities: true,
    hasReviewMarkup: true,
  },
  albumoftheyear: {
    signature: ['Type', 'Rating', 'Date Rated'],
    columnNames: {
      artist: ['Artist'],
      title: ['Album'],
      year: ['Year'],
      score: ['Rating'],
      ratingDate: ['Date Rated'],
      review: ['Review'],
    },
    scale: 100,
    defaultDateOrder: 'month_first',
  },
  spreadsheet: {
    signature: [],
    // prettier-ignore
    columnNames: {
      artist: ['Album artist', 'Artist', 'Artists', 'Artist name', 'Band', 'Band name', 'Artist/Band', 'Performer', 'Artista', 'Grupo', 'Banda'],
      title: ['Album', 'Album title', 'Album name', 'Albums', 'Title', 'Release title', 'Record', 'Disco', 'Título'],
      year: ['Release year', 'Year released', 'Year', 'Release date', 'Released', 'Año'],
      score: ['My rating', 'My score', 'Rating', 'Score', 'Stars', 'Puntuación', 'Valoración', 'Estrellas', 'Nota'],
      listenDate: ['Date listened', 'Listen date', 'Listened date', 'Listening date', 'Listened on', 'Date heard', 'Date', 'Listened', 'Fecha de escucha', 'Fecha'],
      ratingDate: ['Date rated', 'Rating date', 'Rated on', 'Rated at'],
      review: ['Review', 'My review', 'Review text', 'Notes', 'Note', 'Comments', 'Comment', 'Thoughts', 'Reseña', 'Comentarios', 'Comentario', 'Notas'],
    },
  },
};
