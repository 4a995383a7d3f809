import { SetupProblem } from '#config/setupProblem';

export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof SetupProblem)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}
