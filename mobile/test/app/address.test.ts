import { checkedAddress } from '../../src/api/address';

test.each(['https://care.example/', 'http://localhost:3000', 'http://10.0.2.2:3000', 'http://192.168.1.20'])(
  'accepts %s',
  (address) => expect(checkedAddress(address)).toBe(address.replace(/\/$/, '')),
);

test.each([
  'http://care.example',
  'http://localhost.care.example',
  'http://10.0.0.1.care.example',
  undefined,
])('refuses %s', (address) => expect(() => checkedAddress(address)).toThrow(/address/));
