import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { estimateNextFeed } from '../../src/domain/estimates/nextFeed';
import { estimateNextSleep } from '../../src/domain/estimates/nextSleep';
import { mergeIntervals } from '../../src/domain/time/interval';
import { reportCommandError } from '../runtime/commandError';

const USAGE = 'Usage: npm run -s estimate -- FILE.jsonl';

const questionSchema = z.object({
  ask: z.enum(['feed', 'sleep']),
  now: z.number(),
  feeds: z.array(z.number()),
  sleeps: z.array(z.tuple([z.number(), z.number()])),
});

type Question = z.infer<typeof questionSchema>;

function parseQuestion(line: string, lineNumber: number): Question {
  try {
    return questionSchema.parse(JSON.parse(line));
  } catch (cause) {
    const reason = cause instanceof z.core.$ZodError ? z.prettifyError(cause) : String(cause);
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
