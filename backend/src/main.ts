import { createContext, startApplication } from './application';
import { configSchema, parseConfig } from './core/config';
import { runCommand } from './core/runCommand';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = parseConfig(configSchema, process.env);
  const context = createContext(config);
  // The listeners stay, because npm forwards a signal that the process group has already received.
  const stopSignal = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  const application = await startApplication(context, config);

  await stopSignal;
  context.logger.info('Shutting down');
  setTimeout(() => {
    context.logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await application.stop();
});
