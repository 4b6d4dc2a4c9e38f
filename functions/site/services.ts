/** Who answers for this Tallyfork, as its terms and privacy policy name them. */
export interface Operator {
  name: string;
  email: string;
}

export interface SiteServices {
  operator: Operator;
}
