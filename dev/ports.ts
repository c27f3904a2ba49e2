import { once } from 'node:events';
import { createServer } from 'node:net';

/** Every development server binds to this address, because the test logins are public. */
export const LOOPBACK_HOST = '127.0.0.1';

/** Throws if a port is unavailable. The keys of `portsBySetting` name the settings that change them. */
export const assertPortsFree = async (
  portsBySetting: Record<string, number>,
): Promise<void> => {
  // The probes listen together, which also detects two settings with one value.
  const probes = [];
  try {
    for (const [settingName, port] of Object.entries(portsBySetting)) {
      const probe = createServer().listen(port, LOOPBACK_HOST);
      await once(probe, 'listening').catch(({ code }) => {
        throw new Error(
          `Port ${port} is not available (${code}). Set ${settingName} to use another.`,
        );
      });
      probes.push(probe);
    }
  } finally {
    probes.forEach(probe => probe.close());
  }
};
