/** A browser's file chooser asks for the camera by itself. */
export async function requireCamera(): Promise<void> {}
