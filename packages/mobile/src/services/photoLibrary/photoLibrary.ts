export interface PhotoLibrary {
  /** Resolves to the URIs of the chosen photos, to none when the user cancels, or to `denied`. */
  pickPhotos(maxCount: number): Promise<string[] | 'denied'>;
}
