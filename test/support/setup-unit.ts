import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270107, numRuns: 200 });
