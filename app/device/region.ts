export interface Region {
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns the ISO 3166 code of the phone's region setting, such as `US`. */
  getCountryCode(): string;
}
