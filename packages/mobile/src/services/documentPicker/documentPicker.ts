export interface PickedDocument {
  name: string;
  /** In bytes. Null when the file's provider does not report it. */
  size: number | null;
  /** Reads the file as UTF-8. It rejects when the file cannot be read. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
