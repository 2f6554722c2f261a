// scripts/lib/carried.ts writes the module itself whenever Metro or Jest starts.

/** All of firmware/PinControl as one .ino. */
export const SKETCH_TEXT: string;
/** docs/images/wiring.svg */
export const WIRING_SVG: string;
