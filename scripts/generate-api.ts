import { writeFileSync } from 'node:fs';

import { buildApiFiles } from './lib/api-files';

async function generateApi(): Promise<void> {
  for (const { filePath, content } of await buildApiFiles()) {
    writeFileSync(filePath, content);
    console.log(`Wrote ${filePath}`);
  }
}

void generateApi();
