/** An entry of `assets/licenses.json`. */
export interface PackageLicense {
  name: string;
  /** The SPDX expression that the package declares. */
  license: string;
  /** Empty if the package has no licence file. */
  text: string;
}
