const { once } = require('node:events');

module.exports = async () => {
  global.apiProcess.disconnect();
  await once(global.apiProcess, 'exit');
};
