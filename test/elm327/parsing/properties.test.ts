import { pairs } from 'd3-array';
import * as fc from 'fast-check';

import { RPM_PID, SPEED_PID, THROTTLE_PID } from '../../../src/elm327/pids';
import { readResponses } from './read-response';

const PARAMETERS = { seed: 327, numRuns: 500 };

const pidLists = fc.shuffledSubarray([RPM_PID, SPEED_PID, THROTTLE_PID], { minLength: 1 });

/** Random bytes, mixed with protocol fragments so that they get past the first checks. */
const byteStreams = fc.string({
  size: 'medium',
  unit: fc.oneof(
    fc.nat(255).map((byte) => String.fromCharCode(byte)),
    fc.constantFrom(
      '>',
      '\r',
      '41',
      '0C',
      '0D',
      '11',
      '7F01',
      '\r008\r',
      '\r0:',
      '\r1:',
      '\rFFF\r',
      '7E8',
    ),
  ),
});

/** Values that look like PID codes or padding are the ones most easily misread. */
const dataBytes = fc.oneof(fc.nat(255), fc.constantFrom(0x00, 0x0c, 0x0d, 0x11, 0x41, 0xaa));

const validResponses = fc
  .record({
    pids: pidLists,
    bytes: fc.array(dataBytes, { minLength: 4, maxLength: 4 }),
    padding: fc.constantFrom('', '00', 'AA'),
  })
  .map(({ pids, bytes, padding }) => {
    const hex = bytes.map((byte) => byte.toString(16).padStart(2, '0'));
    const fields = {
      rpm: { data: `0C${hex[0]}${hex[1]}`, value: (bytes[0] * 256 + bytes[1]) / 4 },
      speedKmh: { data: `0D${hex[2]}`, value: bytes[2] },
      throttlePct: { data: `11${hex[3]}`, value: expect.closeTo(bytes[3] / 2.55) },
    };
    const data = `41${pids.map(({ field }) => fields[field].data).join('')}`;
    const text =
      pids.length < 3
        ? data.padEnd(14, padding)
        : `008\r0:${data.slice(0, 12)}\r1:${data.slice(12).padEnd(14, padding)}`;
    const values = Object.fromEntries(pids.map(({ field }) => [field, fields[field].value]));
    return { pids, text: `${text}\r\r>`, values };
  });

function splitAtOffsets(text, offsets) {
  const cuts = offsets
    .map((offset) => offset % text.length)
    .sort((first, second) => first - second);
  return pairs([0, ...cuts, text.length], (start, end) => text.slice(start, end));
}

test('a valid response yields the values that were sent', () => {
  const property = fc.property(validResponses, ({ pids, text, values }) => {
    expect(readResponses([text], pids)).toEqual([{ error: null, values, addresses: [] }]);
  });
  fc.assert(property, PARAMETERS);
});

test('any fragmentation of a stream parses the same', () => {
  const property = fc.property(
    validResponses,
    byteStreams,
    fc.array(fc.nat()),
    ({ pids, text }, noise, offsets) => {
      const stream = text + noise + text;

      expect(readResponses(splitAtOffsets(stream, offsets), pids)).toEqual(
        readResponses([stream], pids),
      );
    },
  );
  fc.assert(property, PARAMETERS);
});

test('random bytes never throw', () => {
  const property = fc.property(byteStreams, pidLists, (stream, pids) => {
    expect(() => readResponses([stream, '>'], pids)).not.toThrow();
  });
  fc.assert(property, PARAMETERS);
});

test.each([
  ['end', (text, offset) => `${text.slice(0, offset)}>`],
  ['start', (text, offset) => text.slice(offset)],
])('a response that lost its %s never yields a value that was not sent', (_, truncateText) => {
  const property = fc.property(validResponses, fc.nat(), ({ pids, text, values }, offset) => {
    const [response] = readResponses([truncateText(text, offset % text.length)], pids);

    expect([undefined, values]).toContainEqual(response.values);
  });
  fc.assert(property, PARAMETERS);
});
