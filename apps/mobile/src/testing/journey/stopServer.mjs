export default async function stopServer() {
  await globalThis.journeyServer.stop();
}
