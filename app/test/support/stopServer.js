const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  const { child, folder } = globalThis.testServer;
  child.kill('SIGKILL');
  await once(child, 'exit');
  rmSync(folder, { recursive: true });
};
