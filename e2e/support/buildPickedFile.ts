/** Returns a file for pickFiles that exists only in memory. */
export function buildPickedFile(name: string, content: string | Buffer) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}
