/** Such as "en-GB". Its region sets the unit of distance and the usual currency. */
export const phoneLocale = new Intl.NumberFormat().resolvedOptions().locale;
