/** A device's file system needs no preparing. See the web twin. */
export async function reserveFiles(): Promise<void> {}
