const { once } = require('node:events');

module.exports = async () => {
  globalThis.demoServer.disconnect();
  await once(globalThis.demoServer, 'exit');
};
