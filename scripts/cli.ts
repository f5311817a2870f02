#!/usr/bin/env node
import { fail, launch } from './launch';
import { offerModel } from './model/offer';

const USAGE = `Usage:
  ai-money-assistant             Serves the app, the console and, with play money, the sandbox
  ai-money-assistant audit       Checks the books
  ai-money-assistant operator …  Adds or removes a console operator
  ai-money-assistant model       Downloads a language model once, and serves it

Settings, such as PORT and DATA_DIR, come from the environment.`;

// Taken out, so that each command reads its own arguments as it does under `npm run`.
const [command] = process.argv.splice(2, 1);

if (command === undefined) {
  await launch(process.env);
  if (process.env.APP_MODE !== 'live') await offerModel();
} else if (command === 'audit') await import('./audit');
else if (command === 'operator') await import('./operator');
else if (command === 'model') await import('./model');
else if (command === '--help' || command === '-h') console.log(USAGE);
else fail(USAGE);
