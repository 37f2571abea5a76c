import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { OPENAPI_PATH } from '../src/middleware/openApiValidator.js';

const { paths, components } = parseYaml(readFileSync(OPENAPI_PATH, 'utf8'));

function resolveReference(node) {
  const [, , section, name] = node.$ref?.split('/') ?? [];
  return name ? components[section][name] : node;
}

function isFreeText({ type, enum: values, format, pattern }) {
  return type === 'string' && !values && !pattern && !['date', 'uuid'].includes(format);
}

// axios and URLSearchParams send a space as +, which the validator otherwise rejects.
it('sets allowReserved on every query parameter that takes free text', () => {
  const strictParameters = Object.values(paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .flatMap((operation) => operation.parameters ?? [])
    .map(resolveReference)
    .filter((parameter) => parameter.in === 'query' && !parameter.allowReserved);

  expect(strictParameters.filter(({ schema }) => isFreeText(resolveReference(schema)))).toEqual([]);
});
