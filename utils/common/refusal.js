/** A failure that the user is told about. `code` names a text under `errors` in the catalogues. */
export class Refusal extends Error {
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.code = code;
    this.details = details;
  }
}
