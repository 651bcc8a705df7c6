/** One sighting of a barcode, as a platform's decoder spells it. */
export interface Reading {
  type: string;
  code: string;
}

/** The browser's decoder fills a UPC-E up with zeros, in one of these four ways. */
const UPC_E_FORMS: [filled: RegExp, printed: string][] = [
  [/^0(\d{3})([0-2])0000(\d{3})(\d)$/, "$1$3$2$4"],
  [/^0(\d{4})00000(\d{2})(\d)$/, "$1$023$3"],
  [/^0(\d{5})00000(\d)(\d)$/, "$1$024$3"],
  [/^0(\d{6})0000(\d{2})$/, "$1$2"],
];

/** What is printed under the code, whichever platform read it, with nothing that cannot be seen. */
export function printedCode(reading: Reading): string {
  return withoutAdditions(reading)
    .replace(/\r\n?/g, "\n")
    .replace(/(?!\n)\p{Cc}/gu, " ")
    .trim();
}

function withoutAdditions({ type, code }: Reading): string {
  switch (type) {
    case "upc_e":
      return UPC_E_FORMS.reduce((digits, form) => digits.replace(...form), code);
    case "ean13":
      // A UPC-A has the very bars of an EAN-13 with a zero in front.
      return code.replace(/^0(\d{12})$/, "$1");
    case "codabar":
      // Its start and stop letters, which iOS never reports.
      return code.replace(/^[A-D](.*)[A-D]$/, "$1");
    case "code128":
      // Android's mark for a GS1 code.
      return code.replace(/^]C1/, "");
    default:
      return code;
  }
}
