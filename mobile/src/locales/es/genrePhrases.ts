import type en from '../en/genrePhrases';

export default {
  rock: 'rock',
  pop: 'pop',
  'hip-hop': 'hip-hop',
  soul: 'R&B y soul',
  electronic: 'electrónica',
  jazz: 'jazz',
  metal: 'metal',
  punk: 'punk',
  indie: 'indie',
  folk: 'folk',
  country: 'country',
  blues: 'blues',
  classical: 'música clásica',
  reggae: 'reggae',
  latin: 'música latina',
  world: 'músicas del mundo',
  ambient: 'ambient',
  experimental: 'música experimental',
  soundtrack: 'bandas sonoras',
} satisfies typeof en;
