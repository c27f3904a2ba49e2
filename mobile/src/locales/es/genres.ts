import type en from '../en/genres';

export default {
  rock: 'Rock',
  pop: 'Pop',
  'hip-hop': 'Hip-hop',
  soul: 'R&B y soul',
  electronic: 'Electrónica',
  jazz: 'Jazz',
  metal: 'Metal',
  punk: 'Punk',
  indie: 'Indie',
  folk: 'Folk',
  country: 'Country',
  blues: 'Blues',
  classical: 'Clásica',
  reggae: 'Reggae',
  latin: 'Latina',
  world: 'Músicas del mundo',
  ambient: 'Ambient',
  experimental: 'Experimental',
  soundtrack: 'Bandas sonoras',
} satisfies typeof en;
