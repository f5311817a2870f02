import manifest from '../package.json';

/** What to type to run a command: in a checkout, or where the package is installed. */
export function invocationOf(command: string, args?: string): string {
  const words =
    process.env.npm_package_name === manifest.name
      ? ['npm run', command, args && '--', args]
      : ['npx', manifest.name, command, args];
  return words.filter(Boolean).join(' ');
}
