const { fork } = require('node:child_process');

module.exports = async () => {
  const server = fork(require.resolve('../../../../e2e/support/demo-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const url = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The demo server did not start.')));
  });
  process.env.API_URL = `${url}/api`;
  globalThis.demoServer = server;
};
