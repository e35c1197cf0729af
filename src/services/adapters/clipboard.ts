/** Write-only: the app never reads the clipboard. */
export interface Clipboard {
  /** Rejects when the text was not copied. */
  copyText(text: string): Promise<void>;
}
