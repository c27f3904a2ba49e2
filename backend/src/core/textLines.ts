import { AppError } from './errors';

export const LINE_MAX_BYTE_COUNT = 8_000_000;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

export type ByteChunks = AsyncIterable<Buffer> | Iterable<Buffer>;

export interface TextLine {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
  /** True if the line exceeds `LINE_MAX_BYTE_COUNT`. `text` is then empty. */
  isTooLong: boolean;
}

const decoder = new TextDecoder('utf-8', { fatal: true });

const decodeLine = (bytes: Buffer, lineNumber: number): string => {
  try {
    return decoder.decode(bytes);
  } catch (cause) {
    throw new AppError(
      'invalid_file',
      `Line ${lineNumber} is not UTF-8 text. Save a spreadsheet as "CSV UTF-8", and unpack an archive first.`,
      { cause },
    );
  }
};

const listLineBreakOffsets = (chunk: Buffer): number[] => {
  const offsets: number[] = [];
  for (const byte of [LINE_FEED, CARRIAGE_RETURN]) {
    let offset = chunk.indexOf(byte);
    while (offset !== -1) {
      offsets.push(offset);
      offset = chunk.indexOf(byte, offset + 1);
    }
  }
  return offsets.sort((first, second) => first - second);
};

/**
 * Yields the lines of a UTF-8 file, without its byte-order mark. Throws `invalid_file` for any other bytes.
 * Lines are decoded one at a time, because a streaming `TextDecoder` is several times slower.
 */
export async function* readTextLines(
  chunks: ByteChunks,
): AsyncGenerator<TextLine, void> {
  const lineBuffer = Buffer.allocUnsafeSlow(LINE_MAX_BYTE_COUNT);
  let byteCount = 0;
  let lineNumber = 0;
  const appendPart = (part: Buffer): void => {
    // Bytes past the end of `lineBuffer` are only counted.
    part.copy(lineBuffer, byteCount);
    byteCount += part.length;
  };
  const takeLine = (): TextLine => {
    const isTooLong = byteCount > LINE_MAX_BYTE_COUNT;
    const bytes = lineBuffer.subarray(0, isTooLong ? 0 : byteCount);
    byteCount = 0;
    lineNumber += 1;
    return { lineNumber, text: decodeLine(bytes, lineNumber), isTooLong };
  };

  let previousByte: number | undefined;
  for await (const chunk of chunks) {
    let start = 0;
    for (const end of listLineBreakOffsets(chunk)) {
      const isEndOfCrLf =
        chunk[end] === LINE_FEED &&
        (chunk[end - 1] ?? previousByte) === CARRIAGE_RETURN;
      if (!isEndOfCrLf) {
        appendPart(chunk.subarray(start, end));
        yield takeLine();
      }
      start = end + 1;
    }
    appendPart(chunk.subarray(start));
    previousByte = chunk.at(-1) ?? previousByte;
  }
  if (byteCount > 0) {
    yield takeLine();
  }
}
