/** Something for whoever runs the server to put right. They are shown its message, and no stack. */
export class SetupProblem extends Error {
  static causedBy(error: unknown, advice: string): SetupProblem {
    return new SetupProblem(`${advice}\n${rootMessage(error)}`);
  }
}

function rootMessage(error: unknown): string {
  // A host with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) return rootMessage(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? rootMessage(error.cause) : error.message;
}
