import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { estimateNextFeed } from '../../src/domain/estimates/nextFeed';
import { estimateNextSleep } from '../../src/domain/estimates/nextSleep';
import { mergeIntervals } from '../../src/domain/time/interval';
import { finiteNumberSchema } from '../../src/domain/validation/baseSchemas';
import { reportCommandError } from '../runtime/commandError';

const USAGE = 'Usage: npm run -s estimate -- FILE.jsonl';

const questionSchema = v.object({
  ask: v.picklist(['feed', 'sleep']),
  now: finiteNumberSchema,
  feeds: v.array(finiteNumberSchema),
  sleeps: v.array(v.strictTuple([finiteNumberSchema, finiteNumberSchema])),
});

type Question = v.InferOutput<typeof questionSchema>;

function parseQuestion(line: string, lineNumber: number): Question {
  try {
    return v.parse(questionSchema, JSON.parse(line));
  } catch (cause) {
    const reason = v.isValiError(cause) ? v.summarize(cause.issues) : String(cause);
    throw new Error(`Line ${lineNumber} is not a valid question: ${reason}`, { cause });
  }
}

function answerQuestion({ ask, now, feeds, sleeps }: Question): number | null {
  const history = {
    feeds: [...feeds].sort((first, second) => first - second),
    sleeps: mergeIntervals(sleeps.map(([startAt, endAt]) => ({ startAt, endAt }))),
  };
  const estimate =
    ask === 'feed'
      ? estimateNextFeed('dailyPattern', history, now)
      : estimateNextSleep(history, now);
  return estimate?.expectedAt ?? null;
}

function printEstimates(paths: readonly string[]): void {
  if (paths.length !== 1) throw new Error(USAGE);
  const lines = readFileSync(paths[0], 'utf8')
    .split('\n')
    .map((line) => line.trim());
  const questions = lines.flatMap((line, index) => (line ? [parseQuestion(line, index + 1)] : []));
  for (const question of questions) console.log(JSON.stringify(answerQuestion(question)));
}

try {
  printEstimates(process.argv.slice(2));
} catch (error) {
  reportCommandError(error);
}
