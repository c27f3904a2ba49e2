import album from './album';
import artist from './artist';
import auth from './auth';
import chat from './chat';
import common from './common';
import compare from './compare';
import diary from './diary';
import discover from './discover';
import errors from './errors';
import feed from './feed';
import fieldErrors from './fieldErrors';
import filters from './filters';
import genrePhrases from './genrePhrases';
import genres from './genres';
import historyImport from './historyImport';
import listenLater from './listenLater';
import lists from './lists';
import log from './log';
import moderation from './moderation';
import notifications from './notifications';
import profile from './profile';
import promise from './promise';
import search from './search';
import settings from './settings';
import story from './story';
import tabs from './tabs';

export default {
  album,
  artist,
  auth,
  chat,
  common,
  compare,
  diary,
  discover,
  errors,
  feed,
  fieldErrors,
  filters,
  genrePhrases,
  genres,
  historyImport,
  listenLater,
  lists,
  log,
  moderation,
  notifications,
  profile,
  promise,
  search,
  settings,
  story,
  tabs,
};
