import { HARDWARE } from '../../rig/chip/layouts';

/** Each board's build for a serial module, with its board type. */
export const SERIAL_BUILDS = ['uno', 'nano', 'pro16', 'pro8', 'mega', 'leonardo'].map((build) => [
  build,
  HARDWARE[build].boardType,
]);
