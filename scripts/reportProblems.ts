/** Prints the problems and fails the process, or prints `successMessage` when there are none. */
export function reportProblems(problems: readonly string[], successMessage: string): void {
  if (problems.length === 0) {
    console.log(successMessage);
    return;
  }
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
