export interface ShareSheet {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}
