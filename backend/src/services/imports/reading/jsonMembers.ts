import { Assembler } from 'stream-json/core/assembler.js';
import { jsonParser } from 'stream-json/core/parser.js';

import { AppError } from '../../../core/errors';
import { RECORD_MAX_BYTES } from './byteChunks';

/** Bounds the CPU time that a small archive can cost. An exported log has about 45 tokens. */
const MAX_TOKEN_COUNT = 15_000_000;

export type JsonMember = [name: string, value: unknown];

/** Removes and returns the values that are complete, so that the assembler holds at most one. */
const takeMembers = (assembler: Assembler<object>): JsonMember[] => {
  const { current, depth } = assembler;
  if (depth === 2 && Array.isArray(current)) {
    return current.splice(0).map(item => [String(assembler.path[0]), item]);
  }
  if (depth === 1 && current) {
    const members = Object.entries(current);
    members.forEach(([name]) => Reflect.deleteProperty(current, name));
    return members.filter(([, value]) => !Array.isArray(value));
  }
  return [];
};

/**
 * Yields the members of a JSON object, with an array as one member per item.
 * Throws if the text is not complete JSON, or if a value exceeds `RECORD_MAX_BYTES`.
 */
export async function* readJsonMembers(
  chunks: AsyncIterable<Buffer>,
): AsyncGenerator<JsonMember, void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parseTokens = jsonParser({ streamValues: false });
  const assembler = new Assembler<object>();
  let valueByteCount = 0;
  let tokenCount = 0;

  for await (const chunk of chunks) {
    // The parser returns a symbol if the chunk completes no token.
    const result = parseTokens(decoder.decode(chunk, { stream: true }));
    const tokens = typeof result === 'symbol' ? [] : result.values;
    tokenCount += tokens.length;
    if (tokenCount > MAX_TOKEN_COUNT) {
      throw new AppError(
        'payload_too_large',
        `file must have at most ${MAX_TOKEN_COUNT} JSON tokens`,
      );
    }
    const members = tokens.flatMap(token =>
      takeMembers(assembler.consume(token)),
    );
    valueByteCount = members.length > 0 ? 0 : valueByteCount + chunk.length;
    if (valueByteCount > RECORD_MAX_BYTES) {
      throw new RangeError(`A JSON value exceeds ${RECORD_MAX_BYTES} bytes`);
    }
    yield* members;
  }
  if (!assembler.done) {
    throw new SyntaxError('Unexpected end of JSON input');
  }
}
