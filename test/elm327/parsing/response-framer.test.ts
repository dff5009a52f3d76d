import { createResponseFramer } from '../../../src/elm327/parsing/response-framer';

test('text is held back until its prompt arrives', () => {
  const framer = createResponseFramer();

  expect(['O', 'K\r', '\r>'].map(framer.addChunk)).toEqual([[], [], ['OK\r\r']]);
});

test('a chunk with two prompts gives two responses', () => {
  expect(createResponseFramer().addChunk('NO DATA\r>OK\r>41')).toEqual(['NO DATA\r', 'OK\r']);
});

test('a response over the buffer limit becomes an error, and the next one is intact', () => {
  const framer = createResponseFramer();
  for (let count = 0; count < 1000; count++) framer.addChunk('410D50\r');

  expect(framer.addChunk('>410D51\r>')).toEqual(['BUFFER FULL', '410D51\r']);
});
