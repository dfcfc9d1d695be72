export interface SharedText {
  /** The email subject, and the title of Android's chooser. */
  title: string;
  message: string;
  url?: string;
}

export interface SharedFile {
  /** With its extension, such as `holdings.csv`. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** The system share sheet. Each method resolves to false when the user dismisses it. */
export interface Share {
  shareText(text: SharedText): Promise<boolean>;
  shareFile(file: SharedFile): Promise<boolean>;
}
