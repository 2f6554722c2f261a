// A phone never drops an app's data by itself.
export function askForLastingStorage(): void {}
