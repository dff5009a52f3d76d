const PROMPT = '>';

/** Eight ECUs answering with headers, spaces and line feeds print about 600 characters. */
const MAX_RESPONSE_LENGTH = 1024;

/** Stands in for a response that overflowed the buffer; the ELM327's own text for that. */
const OVERFLOW_RESPONSE = 'BUFFER FULL';

interface ResponseFramer {
  /** Returns the text before each prompt that `chunk` completes. */
  addChunk(chunk: string): string[];
}

export function createResponseFramer(): ResponseFramer {
  let buffer = '';

  return {
    addChunk(chunk) {
      const responses = (buffer + chunk).split(PROMPT);
      // One character past the limit is enough to recognise the overflow at the next prompt.
      buffer = responses.pop()?.slice(0, MAX_RESPONSE_LENGTH + 1) ?? '';
      return responses.map((text) =>
        text.length > MAX_RESPONSE_LENGTH ? OVERFLOW_RESPONSE : text,
      );
    },
  };
}
