const configured = process.env.EXPO_PUBLIC_SKETCH_URL?.trim() ?? '';

/** Null unless the build was given a web address, so that no link goes nowhere. */
export const SKETCH_URL = /^https?:\/\/\S+$/i.test(configured) ? configured : null;

export const SKETCH_LOCATION = SKETCH_URL ?? 'firmware/PinControl';
