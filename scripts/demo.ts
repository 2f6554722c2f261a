import { buildDemo, serveDemo } from './lib/demoSite';
import { main } from './lib/shell';

main(async () => {
  const port = process.env.PORT?.trim() || '8080';
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    throw new Error(`PORT must be a number up to 65535, not "${port}".`);
  console.log('Building the demo. The first build takes about a minute.');
  await buildDemo();
  const { url } = await serveDemo(Number(port)).catch((error: Error) => {
    throw new Error(`${error.message}\nChoose another port with PORT.`);
  });
  console.log(`The demo runs at ${url}. Press Ctrl+C to stop it.`);
});
