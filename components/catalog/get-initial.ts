// Hermes lacks Intl.Segmenter. A cluster is a letter or digit with its marks, and any consonants
// that a virama joins to it. The Tamil virama (U+0BCD) is absent because it forms no conjunct.
const CLUSTER_PATTERN =
  /[\p{L}\p{N}](?:[\u094D\u09CD\u0A4D\u0ACD\u0B4D\u0C4D\u0CCD\u0D4D]\u200D?\p{L}|\p{M})*/u;

/** The first grapheme cluster of `name`, in upper case where its script has one. */
export function getInitial(name: string): string {
  return CLUSTER_PATTERN.exec(name)?.[0].toUpperCase() ?? '';
}
