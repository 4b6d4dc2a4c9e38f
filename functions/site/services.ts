export interface SiteServices {
  /** Who answers for this Tallyfork, as its terms and privacy policy name them. */
  operator: { name: string; email: string };
}
