/** What to type to run this command again: in a checkout, or where the package is installed. */
export const invocationOf = (command: string): string =>
  process.env.npm_lifecycle_event === command
    ? `npm run ${command} --`
    : `npx ai-money-assistant ${command}`;
