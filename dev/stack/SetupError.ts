/** Something for the developer to fix. Its message is one line that says what. */
export class SetupError extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}
