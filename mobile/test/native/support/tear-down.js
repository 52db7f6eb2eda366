const { once } = require('node:events');
const fs = require('node:fs');

module.exports = async () => {
  fs.rmSync(process.env.STYLES_DIR, { recursive: true });
  globalThis.demoServer.disconnect();
  await once(globalThis.demoServer, 'exit');
};
