const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];

/** Returns a live list of `context`'s uncaught errors and of its requests to hosts other than `appUrl`'s. */
export const collectViolations = (context, appUrl) => {
  const violations = [];
  const checkHost = request => {
    const { protocol, host } = new URL(request.url());
    if (NETWORK_PROTOCOLS.includes(protocol) && host !== new URL(appUrl).host) {
      violations.push(`Request to a foreign host: ${request.url()}`);
    }
  };
  const watchSockets = page => page.on('websocket', checkHost);
  context.on('request', checkHost);
  context.on('page', watchSockets);
  context.pages().forEach(watchSockets);
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    violations.push(`Uncaught error: ${stack || message}`);
  });
  return violations;
};
