export interface ResizedImage {
  uri: string;
  byteCount: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata to the cache. It never enlarges the image. */
  resizeToJpeg(uri: string, longEdge: number): Promise<ResizedImage>;
}
