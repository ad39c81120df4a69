/** The web app stores no files, and a script cannot clear the browser's HTTP cache. */
export async function clearFileCache(): Promise<void> {}
