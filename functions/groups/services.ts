export interface GroupServices {
  /** The apps that may open our links, as the two association files name them. */
  apps: {
    appleAppId: string;
    androidPackage: string;
    androidCertificateSha256: string;
  };
}
