/** Without this, the browser may drop the site's data, and the key with it, when the disk is full. */
export function askForLastingStorage(): void {
  // A page that is not served securely has no such service, and can only run the demo.
  void navigator.storage?.persist();
}
