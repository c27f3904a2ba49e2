const { fork } = require('node:child_process');

module.exports = async () => {
  const apiProcess = fork(
    require.resolve('../../../test/support/seededApi.ts'),
    { execArgv: ['--import', 'tsx'] },
  );
  const seed = await new Promise((resolve, reject) => {
    apiProcess.once('message', resolve);
    apiProcess.once('exit', code =>
      reject(new Error(`seededApi.ts exited with status ${code}`)),
    );
  });
  process.env.API_SEED = JSON.stringify(seed);
  global.apiProcess = apiProcess;
};
