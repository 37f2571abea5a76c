import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { OPERATIONS, sendOperation, setUpOwner } from '../support/operations.js';
import { api } from '../support/testApp.js';

const TEST_TIMEOUT_MS = 90_000;
const INSPECT_OPTIONS = { depth: 4, maxStringLength: 30 };

const INVALID_TEXTS = ['x'.repeat(6000), 'a\0b'];
const INVALID_VALUES = {
  params: INVALID_TEXTS,
  query: [...INVALID_TEXTS, ['1', '2']],
  body: [...INVALID_TEXTS, [[]], { a: 1 }],
};

// Each is valid for some parameter.
const EDGE_TEXTS = [' ', '%', '\\', "'", '-', '1e999', 'NaN', '0000-00-00', '__proto__', '𠮷'.repeat(10)];
const EDGE_VALUES = {
  params: EDGE_TEXTS,
  query: ['', ...EDGE_TEXTS],
  body: ['', ...EDGE_TEXTS, '1\ud800', null, true, -1, 0.5, 2 ** 31, 1e300, [], {}],
};

const INVALID_BODIES = ['', '{', '{}', '[]', 'null', '['.repeat(20_000) + ']'.repeat(20_000)];
const OVERSIZED_BODY = JSON.stringify({ text: 'x'.repeat(11 * 1024 * 1024) });

/** Yields a copy of `container` for each nested property, with that property set to `replacement`. */
function* replaceEachProperty(container, replacement) {
  for (const [key, value] of Object.entries(container)) {
    const nestedCopies = typeof value === 'object' ? replaceEachProperty(value, replacement) : [];
    for (const newValue of [replacement, ...nestedCopies]) {
      yield Object.assign(structuredClone(container), { [key]: newValue });
    }
  }
}

/** Sends each operation that has input at `location` once for each of `getVariants(validInput)`. */
async function sendVariants(location, getVariants) {
  const { owner, inputs } = await setUpOwner();
  const results = [];
  for (const operation of OPERATIONS.filter(({ hasInput, operationId }) => hasInput && inputs[operationId][location])) {
    const input = inputs[operation.operationId];
    for (const variant of getVariants(input[location])) {
      const { status } = await sendOperation(api, operation, { ...input, ...variant, token: owner.token });
      results.push({ operationId: operation.operationId, status, variant: inspect(variant, INSPECT_OPTIONS) });
    }
  }
  return results;
}

function sendEachValue(location, values) {
  return sendVariants(location, (validInput) =>
    values.flatMap((value) => [...replaceEachProperty(validInput, value)]).map((copy) => ({ [location]: copy })),
  );
}

const isOutside4xx = ({ status }) => status < 400 || status >= 500;

describe('every operation', { timeout: TEST_TIMEOUT_MS }, () => {
  it.each(Object.entries(INVALID_VALUES))('responds to an invalid value in %s with a 4xx', async (location, values) => {
    expect((await sendEachValue(location, values)).filter(isOutside4xx)).toEqual([]);
  });

  it('responds to a malformed or oversized body with a 4xx', async () => {
    const variants = [...INVALID_BODIES, OVERSIZED_BODY].map((rawBody) => ({ rawBody }));

    expect((await sendVariants('body', () => variants)).filter(isOutside4xx)).toEqual([]);
  });

  it.each(Object.entries(EDGE_VALUES))('responds to no edge value in %s with a 5xx', async (location, values) => {
    expect((await sendEachValue(location, values)).filter(({ status }) => status >= 500)).toEqual([]);
  });
});
