import * as fc from 'fast-check';

// A fixed seed makes every run of a property test generate the same cases.
fc.configureGlobal({ seed: 20270109 });
