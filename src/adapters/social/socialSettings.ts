/** A provider whose settings are absent is not offered. */
export interface SocialSettings {
  /** The OAuth client of type "Web application". Needed for Google on every platform. */
  googleWebClientId?: string;
  /** The OAuth client of type "iOS". Needed for Google on iOS. */
  googleIosClientId?: string;
  /** Offers Apple on iOS and in the browser. */
  isAppleSignInEnabled?: boolean;
}
