export interface SharedText {
  message: string;
  /** A link for the recipient's app to preview. `message` must not repeat it. */
  url?: string;
}

/** The system's share sheet. */
export interface SharingService {
  /** Resolves whether or not the shopper shared; rejects when the sheet cannot open. */
  shareText(content: SharedText): Promise<void>;
}
