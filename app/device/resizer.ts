export interface Resizer {
  /**
   * Writes an upright JPEG whose longer side is at most `maxSidePx`, and
   * resolves to its temporary URI. The source file is left in place.
   */
  resizePhoto(sourceUri: string, maxSidePx: number): Promise<string>;
}
