import {
  dateSchema,
  emailSchema,
  problem,
  requiredLineSchema,
} from '@mendalong/shared/contracts/fields';
import {
  countryChangeSchema,
  providerDetailsSchema,
  timeZoneChangeSchema,
} from '@mendalong/shared/contracts/providerSettings';
import { languageSchema } from '@mendalong/shared/text/language';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SetupProblem } from '#config/setupProblem';
import { describeInvalidInput } from '#errors/errorReply';
import { InvalidInput } from '#errors/refusal';

export const USAGE = `Creates a provider, and e-mails its first administrator an invite.

  npm run create-provider -- \\
    --name "Alder Clinic" --time-zone America/New_York --country US \\
    --care-team-phone "202 555 0100" --emergency-phone 911 \\
    --hours "Monday to Friday, 8 am to 6 pm" \\
    --admin-name "Sam Adeyemi" --admin-email sam@example.org --admin-birth-date 1980-05-23

Add --language es for an invite in Spanish, and --spanish-hours for the hours in Spanish.

If the invite has expired, or held a mistake, run the command again with the same --name.`;

const commandOptionsSchema = z.object({
  ...providerDetailsSchema.shape,
  ...timeZoneChangeSchema.shape,
  ...countryChangeSchema.shape,
  adminName: requiredLineSchema,
  email: requiredLineSchema.pipe(emailSchema),
  dateOfBirth: requiredLineSchema.pipe(z.iso.date(problem('dateUnreadable'))).pipe(dateSchema),
  language: languageSchema.default('en'),
});
export type CommandOptions = z.infer<typeof commandOptionsSchema>;

const OPTION_BY_FIELD: Record<string, string> = {
  name: 'name',
  timeZone: 'time-zone',
  country: 'country',
  careTeamPhone: 'care-team-phone',
  emergencyPhone: 'emergency-phone',
  monitoringHours: 'hours',
  spanishHours: 'spanish-hours',
  adminName: 'admin-name',
  email: 'admin-email',
  dateOfBirth: 'admin-birth-date',
  language: 'language',
} satisfies Record<keyof CommandOptions, string>;

export function readCommandOptions(args: string[]): CommandOptions {
  const given = readOptions(args);
  const fields = Object.entries(OPTION_BY_FIELD).map(([field, option]) => [field, given[option]]);
  const { data, error } = commandOptionsSchema.safeParse(Object.fromEntries(fields));
  if (error) throw optionsProblem(new InvalidInput(error.issues));
  return data;
}

/** Names each field by the option that it was typed after. */
export function optionsProblem(input: InvalidInput): SetupProblem {
  const { fields = [] } = describeInvalidInput(input, 'en');
  const lines = fields.map(({ path, reason }) => `--${OPTION_BY_FIELD[path]}: ${reason}`);
  return new SetupProblem([...lines, 'Run with --help for an example.'].join('\n'));
}

function readOptions(args: string[]): Record<string, string | undefined> {
  const options = Object.fromEntries(
    Object.values(OPTION_BY_FIELD).map((option) => [option, { type: 'string' } as const])
  );
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw SetupProblem.causedBy(error, 'The options could not be read. Try --help.');
  }
}
