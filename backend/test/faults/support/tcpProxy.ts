import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

/** Forwards a loopback port to `target`, so that a test can interrupt it. */
export const startTcpProxy = async target => {
  const sockets = [];
  let isAvailable = true;
  const server = createServer(client => {
    if (!isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    sockets.push(client, upstream);
    pipeline(client, upstream, client, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const startOutage = () => {
    isAvailable = false;
    sockets.splice(0).forEach(socket => socket.destroy());
  };
  return {
    host: `127.0.0.1:${server.address().port}`,
    stop: () => {
      startOutage();
      server.close();
    },
    startOutage,
    endOutage: () => {
      isAvailable = true;
    },
    /** Leaves the current connections open and forwards nothing, as a network partition does. */
    startPartition: () => {
      isAvailable = false;
      sockets.forEach(socket => socket.unpipe());
    },
  };
};

export const startDatabaseProxy = async databaseUrl => {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = proxy.host;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return { ...proxy, url: url.href };
};
