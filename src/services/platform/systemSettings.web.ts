// A page cannot open the system's settings, so no screen offers to.
export const openAppSettings = null;

export const openLocationSettings = null;
