/** A browser holds picked files in memory, and its downloads are the user's to keep. */
export async function eraseLeftovers(): Promise<void> {}

export function eraseTemporary(_uri: string): void {}
