/** The file as a whole cannot be imported. `message` is shown to the user. */
export class UnreadableFileError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UnreadableFileError';
  }
}

/**
 * One row cannot be imported. `message` is shown to the user. It does not extend `Error`, because capturing a
 * stack trace for each of thousands of rows is slow.
 */
export class RowRejection {
  constructor(readonly message: string) {}
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCell(cell: string): string {
  return `"${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}"`;
}
