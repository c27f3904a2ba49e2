import { AppError } from './errors';

const LINE_MAX_LENGTH = 20_000_000;
// A final CR stays in the remainder, because its LF may be in the next chunk.
const LINE_BREAK = /\r\n|\n|\r(?!$)/;

export type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface TextLine {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
}

/** Yields the lines of a UTF-8 file, without its byte-order mark. Throws `invalid_file` for any other bytes. */
export async function* readTextLines(
  chunks: ByteChunks,
): AsyncGenerator<TextLine, void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decodeChunk = (chunk?: Uint8Array): string => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch (cause) {
      throw new AppError(
        'invalid_file',
        'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".',
        { cause },
      );
    }
  };

  let lineNumber = 0;
  let remainder = '';
  for await (const chunk of chunks) {
    const texts = (remainder + decodeChunk(chunk)).split(LINE_BREAK);
    remainder = texts.pop() ?? '';
    for (const text of texts) {
      lineNumber += 1;
      yield { lineNumber, text };
    }
    if (remainder.length > LINE_MAX_LENGTH) {
      throw new AppError(
        'payload_too_large',
        `Line ${lineNumber + 1} exceeds ${LINE_MAX_LENGTH} characters`,
      );
    }
  }
  const text = (remainder + decodeChunk()).replace(/\r$/, '');
  if (text) {
    yield { lineNumber: lineNumber + 1, text };
  }
}
