/** Resolves to the first truthy answer. */
export async function waitUntil(check, what = String(check), timeoutMs = 40_000) {
  for (const deadline = Date.now() + timeoutMs; ;) {
    const answer = await check();
    if (answer) return answer;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}
