/** A browser's file chooser asks for the camera by itself. */
export async function requireCamera(): Promise<void> {}

/** A page cannot open the browser's settings. */
export async function reconsiderCamera(): Promise<void> {}
