import { buildFirmware, TARGETS } from './lib/firmware';
import { main } from './lib/shell';

main(async () => {
  console.table(await buildFirmware(TARGETS));
  console.log('The hex files are in build/firmware.');
});
