export interface PrintedPage {
  html: string;
  /** Safe as part of a path and of a URL. */
  fileName: string;
}

/** Both reject with an error whose message says why. Closing the share sheet is no error. */
export interface Sharing {
  sharePdf(page: PrintedPage): Promise<void>;
  shareText(text: string): Promise<'offered' | 'copied'>;
}
