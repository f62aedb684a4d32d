/** An installed app carries its own code. Only a browser has to store it; see the web twin. */
export async function prepareOfflineStart(): Promise<void> {}
