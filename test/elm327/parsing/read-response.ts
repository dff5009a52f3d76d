import { parsePidResponse } from '../../../src/elm327/parsing/pid-response';
import { createResponseFramer } from '../../../src/elm327/parsing/response-framer';
import { splitResponseLines } from '../../../src/elm327/parsing/response-lines';
import { createPidRequest } from '../../../src/elm327/pid-request';

/** Returns the parsed form of each response in a stream of chunks. */
export function readResponses(chunks, pids) {
  const framer = createResponseFramer();
  const { command } = createPidRequest(pids);
  return chunks
    .flatMap((chunk) => framer.addChunk(chunk))
    .map((response) => parsePidResponse(splitResponseLines(response, command), pids));
}
