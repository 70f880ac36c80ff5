/** Generates the app's API types and input limits from the server's OpenAPI file. */
import { readFile, writeFile } from 'node:fs/promises';

import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const SPECIFICATION_PATH = 'backend/api/openapi.yaml';
const FILE_HEADER = `// Generated from ${SPECIFICATION_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

interface Specification {
  components: { schemas: Record<string, object> };
}

async function generateTypes(source: string): Promise<string> {
  return astToString(await openapiTS(source, { rootTypes: true, rootTypesNoSchemaPrefix: true }));
}

function generateInputLimits(source: string): string {
  const { schemas } = (parse(source) as Specification).components;
  const inputLimits: Record<string, object> = {};
  for (const [schemaName, schema] of Object.entries(schemas)) {
    const limits = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
    if (limits.length > 0) inputLimits[schemaName] = Object.fromEntries(limits);
  }
  return `export const inputLimits = ${JSON.stringify(inputLimits, null, 2)} as const;\n`;
}

async function main(): Promise<void> {
  const source = await readFile(SPECIFICATION_PATH, 'utf8');
  await writeFile('types/api.gen.ts', FILE_HEADER + (await generateTypes(source)));
  await writeFile('constants/inputLimits.gen.ts', FILE_HEADER + generateInputLimits(source));
}

void main();
