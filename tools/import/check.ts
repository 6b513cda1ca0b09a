import { parseArgs } from 'node:util';

import { MILK_TYPES } from '../../src/domain/import/importFormat';
import { DATE_ORDERS } from '../../src/domain/import/timestamps';
import { reportCommandError } from '../runtime/commandError';
import { checkFile } from './checkFile';

const USAGE = `Usage: npm run -s import:check -- [--date-order ${DATE_ORDERS.join('|')}] [--milk ${MILK_TYPES.join('|')}] [--baby NAME] FILE...`;

function parseChoice<Choice extends string>(
  optionName: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value);
  if (value !== undefined && !choice)
    throw new Error(`--${optionName} must be ${choices.join(' or ')}, received "${value}"`);
  return choice;
}

async function checkFiles(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      milk: { type: 'string' },
      baby: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (paths.length === 0) throw new Error(USAGE);
  const options = {
    dateOrder: parseChoice('date-order', values['date-order'], DATE_ORDERS),
    milkType: parseChoice('milk', values.milk, MILK_TYPES),
    babyName: values.baby,
  };

  for (const path of paths) {
    const { report, warnings } = await checkFile(path, options);
    console.log(JSON.stringify(report));
    for (const warning of warnings) console.error(`${path}: ${warning}`);
    if (report.error) reportCommandError(report.error, path);
  }
}

checkFiles().catch(reportCommandError);
