const PERSONAL_DATA_PATTERNS = [
  // URLs and e-mail addresses
  /\S+(?::\/\/|@)\S+/g,
  // Double-quoted values, as in JSON and validation errors
  /"[^"]*"/g,
  // Tokens, ids and pass codes
  /\b(?=[\w-]*\d)[\w-]{8,}|\b[A-Z]{8}\b/g,
  // Coordinates and amounts
  /-?\d+\.\d+/g,
  // Phone numbers
  /\+?\d[\d ()-]{4,}\d/g,
];

export function redactPersonalData(message: string): string {
  return PERSONAL_DATA_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message,
  );
}
