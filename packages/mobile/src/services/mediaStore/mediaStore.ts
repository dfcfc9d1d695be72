export interface MediaFile {
  /** A UUID. Uploading the same id again returns the same URL. */
  id: string;
  uri: string;
}

export interface MediaStore {
  /** Resolves to the URL to store in a document. Rejects with an `AppError`. */
  uploadFile(file: MediaFile): Promise<string>;
  /** Deletes an uploaded file that no document names any more. */
  removeFile(url: string): Promise<void>;
}
