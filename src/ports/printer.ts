export interface Printer {
  /** Opens the system's print dialog for the document `html`. Also resolves when it is cancelled. */
  printHtml(html: string): Promise<void>;
}
