import { checkoutAllowlistOf, decideCheckoutNavigation } from './allowlist';

const SERVER = 'https://api.example';
const reply = {
  url: 'https://shop.example/pay?order=1',
  returnUrl: '/checkout/done',
  origins: ['https://cards.example', 'http://plain.example', 'not an address'],
};

test.each([
  ['https://shop.example/basket', 'load'],
  ['https://CARDS.example:443/verify', 'load'],
  ['about:blank', 'load'],
  ['https://api.example/checkout/done?order=1', 'return'],
  ['https://api.example/other', 'refuse'],
  ['https://shop.example.other.example/', 'refuse'],
  ['https://shop.example@other.example/', 'refuse'],
  ['https://shop.example:8443/', 'refuse'],
  ['http://shop.example/', 'refuse'],
  ['http://plain.example/', 'refuse'],
  ['tel:5550100', 'refuse'],
  ['', 'refuse'],
])('the checkout’s decision on "%s" is to %s', (address, decision) => {
  expect(decideCheckoutNavigation(address, checkoutAllowlistOf(reply, SERVER))).toBe(decision);
});

test('a checkout over plain HTTP opens only on the host of a backend that uses it too', () => {
  expect(checkoutAllowlistOf({ ...reply, url: 'http://shop.example/pay' }, SERVER)).toBeNull();
  expect(checkoutAllowlistOf({ ...reply, url: 'http://api.example/pay' }, SERVER)).toBeNull();
  expect(checkoutAllowlistOf({ ...reply, url: '/pay' }, 'http://127.0.0.1:3000').start.href).toBe(
    'http://127.0.0.1:3000/pay',
  );
});

test.each([
  ['https://bank.example/3ds', 'load'],
  ['http://bank.example/3ds', 'refuse'],
  ['bankapp://verify', 'refuse'],
])('a frame inside the checkout that asks for "%s" is told to %s', (address, decision) => {
  expect(decideCheckoutNavigation(address, checkoutAllowlistOf(reply, SERVER), false)).toBe(
    decision,
  );
});
