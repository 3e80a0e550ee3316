/** Something that the operator can put right. It is only ever thrown before the first write. */
export class InputError extends Error {
  constructor(...problems: string[]) {
    super(problems.join("\n"));
    this.name = "InputError";
  }
}
