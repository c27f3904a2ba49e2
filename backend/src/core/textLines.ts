import { AppError } from './errors';

export const LINE_MAX_LENGTH = 8_000_000;
const LINE_BREAK = /\r\n|\n|\r/;

export type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface TextLine {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
  /** True if the line exceeds `LINE_MAX_LENGTH`. `text` is then incomplete. */
  isTooLong: boolean;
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
  let pendingText = '';
  const takeLine = (): TextLine => {
    const text = pendingText;
    pendingText = '';
    lineNumber += 1;
    return { lineNumber, text, isTooLong: text.length > LINE_MAX_LENGTH };
  };

  let previousText = '';
  for await (const chunk of chunks) {
    const text = decodeChunk(chunk);
    const isInsideCrLf = previousText.endsWith('\r') && text.startsWith('\n');
    previousText = text;
    const parts = text.slice(isInsideCrLf ? 1 : 0).split(LINE_BREAK);
    for (const [index, part] of parts.entries()) {
      if (index > 0) {
        yield takeLine();
      }
      if (pendingText.length <= LINE_MAX_LENGTH) {
        pendingText += part;
      }
    }
  }
  pendingText += decodeChunk();
  if (pendingText) {
    yield takeLine();
  }
}
