/** The system share sheet. Dismissing the sheet is not an error. */
export interface Share {
  shareText(text: string): Promise<void>;
  /** Shares a file in `Files`. The recipient sees the last segment of `fileName`. */
  shareFile(fileName: string, mimeType: string): Promise<void>;
}
