import { parseProtocol } from '../../../src/elm327/setup/protocol';

test.each([
  ['A2', 2, 'J1850'],
  ['3', 3, 'K-line'],
  ['A5', 5, 'K-line'],
  ['A6', 6, 'CAN'],
  ['9', 9, 'CAN'],
  ['A0', null, null],
  ['?', null, null],
  ['OK', null, null],
  [null, null, null],
])('ATDPN response %s is protocol %s, %s', (response, number, name) => {
  expect(parseProtocol(response)).toEqual({ number, name });
});
