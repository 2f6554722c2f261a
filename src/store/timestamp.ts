/** The present moment, or one before it, as saved data holds it. */
export const timestamp = (msAgo = 0) => new Date(Date.now() - msAgo).toISOString();
