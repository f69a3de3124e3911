/** The name to greet by. "عبد الله" and "نور الدين" are one name each, though written as two words. */
export function givenName(fullName: string): string {
  const [first = '', second = ''] = fullName.trim().split(/\s+/);
  const isCompound =
    /^(عبد|أبو|ابو|أم|abd(ul|el)?|abu)$/i.test(first) ||
    /^(الدين|الله|الإسلام|الاسلام)$/.test(second);
  return isCompound ? `${first} ${second}`.trim() : first;
}
