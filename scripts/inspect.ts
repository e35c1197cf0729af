// Answers one JSON query per line of standard input with one JSON result per line.
import { createInterface } from 'node:readline';

import { answerQuery } from './inspect/answerQuery';

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim() !== '') console.log(JSON.stringify(answerQuery(line)));
});
