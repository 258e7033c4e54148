import {getCallerKey} from './clientAddress.decorator';

test('addresses in one IPv6 /64 are one caller', () => {
  expect(getCallerKey('2001:db8:0:1::1')).toBe(
    getCallerKey('2001:db8:0:1:f::2'),
  );
});

test('IPv4 addresses in IPv6 form stay separate callers', () => {
  expect(getCallerKey('::ffff:203.0.113.7')).toBe('203.0.113.7');
});
