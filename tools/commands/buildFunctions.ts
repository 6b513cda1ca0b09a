import { buildSync } from 'esbuild';

import { RELEASE_FUNCTIONS_BUNDLE } from '../runtime/functionsBundle';

buildSync(RELEASE_FUNCTIONS_BUNDLE);
