import Papa from 'papaparse';
import { readManifest, selectSplit } from './manifest';

const [clipDirectory] = process.argv.slice(2);
if (!clipDirectory) throw new Error('Usage: tsx tools/cry/printTestManifest.ts CLIP_DIRECTORY');

console.log(Papa.unparse(selectSplit(readManifest(clipDirectory), 'test'), { newline: '\n' }));
