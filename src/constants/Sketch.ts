export const SKETCH_NAME = 'PinControl';
export const SKETCH_FILE = `${SKETCH_NAME}.ino`;

const configured = process.env.EXPO_PUBLIC_SKETCH_URL?.trim() ?? '';

/** Null unless the build was given a web address, so that no link goes nowhere. */
export const SKETCH_URL = /^https?:\/\/\S+$/i.test(configured) ? configured : null;

export const SKETCH_LOCATION = SKETCH_URL ?? `firmware/${SKETCH_NAME}`;
