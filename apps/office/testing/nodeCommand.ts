/** A recognizer command that runs a line of JavaScript, which must hold no double quote. */
export function nodeCommand(script: string): string {
  return `"${process.execPath}" -e "${script}"`;
}
