import type { Genre } from '@fullspin/contract/genres';

export const TAG_WEIGHTS = { weak: 1, general: 2, specific: 3 };

/** The weights of the tags that sources put on whole families of music. Any other tag is a style. */
export const FAMILY_TAG_WEIGHTS = new Map([
  ['rock', TAG_WEIGHTS.general],
  ['pop', TAG_WEIGHTS.general],
  ['electronic', TAG_WEIGHTS.general],
  ['jazz', TAG_WEIGHTS.general],
  ['blues', TAG_WEIGHTS.general],
  ['classical', TAG_WEIGHTS.general],
  ['latin', TAG_WEIGHTS.general],
  ['reggae', TAG_WEIGHTS.general],
  ['funk / soul', TAG_WEIGHTS.general],
  // Hip-hop albums are often tagged with the families that they sample, but seldom the reverse.
  ['hip hop', TAG_WEIGHTS.specific],
]);

/** Styles that hint at a genre but are common in others too. A family tag outweighs them. */
export const WEAK_TAGS = [
  'disco',
  'funk',
  'rhythm and blues',
  'ballad',
  'acoustic',
  'abstract',
  'leftfield',
  'modern classical',
  'stage and screen',
];

/** Tags under which sources file several genres. They support those that another tag names. */
export const PARENT_TAGS = new Map<string, Genre[]>([
  ['rock', ['metal', 'punk', 'indie']],
  ['folk world and country', ['folk', 'world', 'country']],
]);

/** Styles that pop shares with another genre. They support both if the album is also tagged `pop`. */
export const POP_CROSSOVER_TAGS = [
  'contemporary r and b',
  'disco',
  'minneapolis sound',
  'pop rock',
];

/** Tags that contain a keyword but do not name its genre. */
export const INCONCLUSIVE_TAGS = [
  'folk world and country',
  'alternative and punk',
];

/** Comma-separated keywords by genre, as `splitSearchWords` spells them. */
export const GENRE_KEYWORDS: Record<Genre, string> = {
  rock: `rock, rock and roll, rock n roll, rockabilly, grunge, britpop, krautrock, glam, surf, aor,
    new wave, mod, merseybeat, rock opera, psychedelia`,
  pop: `pop, europop, synthpop, electropop, hyperpop, mandopop, cantopop, chanson, schlager,
    bubblegum, kayokyoku, ye ye, ballad`,
  'hip-hop': `hip hop, hiphop, rap, trap, drill, grime, boom bap, gangsta, conscious, g funk, crunk,
    horrorcore, turntablism, miami bass, bounce, hyphy, phonk`,
  soul: `soul, funk, disco, r and b, rnb, rnb swing, rhythm and blues, gospel, motown, doo wop, boogie,
    new jack swing, swingbeat, minneapolis sound`,
  electronic: `electronic, electronica, house, techno, trance, electro, edm, idm, ebm, downtempo, trip hop,
    drum n bass, drum and bass, jungle, dubstep, uk garage, breakbeat, breaks, big beat, breakcore,
    synthwave, vaporwave, chillwave, chiptune, glitch, gabber, hardstyle, happy hardcore, eurodance,
    italodance, italo disco, nu disco, hi nrg, berlin school, abstract, leftfield`,
  jazz: `jazz, bop, bebop, swing, big band, modal, fusion, dixieland, ragtime, jazz funk`,
  metal: `metal, thrash, grindcore, goregrind, metalcore, deathcore, doom, sludge, djent`,
  punk: `punk, punk rock, post hardcore, melodic hardcore, emo, screamo, oi, crust, psychobilly,
    power violence, riot grrrl`,
  indie: `indie, indie rock, indie pop, shoegaze, dream pop, jangle pop, slowcore, twee pop`,
  folk: `folk, neofolk, celtic, singer songwriter, acoustic`,
  country: `country, bluegrass, americana, honky tonk, western swing, hillbilly, bakersfield sound`,
  blues: `blues, boogie woogie`,
  classical: `classical, baroque, romantic, renaissance, medieval, opera, operetta, oratorio, choral,
    symphony, concerto, chamber music, impressionist`,
  reggae: `reggae, dub, ska, rocksteady, dancehall, ragga, lovers rock, reggae pop`,
  latin: `latin, latin pop, salsa, samba, bossa nova, bossanova, mpb, tropicalia, tango, bolero, cumbia,
    mambo, cha cha, rumba, merengue, bachata, reggaeton, ranchera, mariachi, norteno, tejano,
    vallenato, son, afro cuban, boogaloo`,
  world: `world, african, afrobeat, afrobeats, highlife, soukous, mbalax, rai, qawwali, hindustani,
    carnatic, indian classical, bhangra, gamelan, fado, flamenco, laiko, rebetiko, klezmer, romani,
    calypso, soca, zouk, desert blues`,
  ambient: `ambient, drone, new age, dungeon synth`,
  experimental: `experimental, avantgarde, avant garde, noise, musique concrete, sound collage,
    sound art, electroacoustic, power electronics, field recording, no wave`,
  soundtrack: `soundtrack, soundtracks, score, musical, video game music, ost, stage and screen`,
};
