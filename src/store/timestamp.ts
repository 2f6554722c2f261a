/** The present moment, as saved data holds it. */
export const timestamp = () => new Date().toISOString();
