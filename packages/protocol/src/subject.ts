interface Details {
  barcode: string | null;
  fields: { label: string; value: string }[];
}

/** What tells one patient's or client's row from the next: the barcode, or else the first filled field. */
export function subjectOf({ barcode, fields }: Details): string | undefined {
  const field = fields.find(({ value }) => value.trim());
  return barcode || (field && `${field.label}: ${field.value.trim()}`);
}
