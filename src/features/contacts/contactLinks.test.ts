import { createMailUrl, createPhoneUrl } from './contactLinks';

test.each([
  ['(253) 555-0100', 'tel:2535550100'],
  ['+1 253.555.0100', 'tel:+12535550100'],
  ['(253) 555-0100, Ext. 2', 'tel:2535550100,2'],
  ['2535550100x21', 'tel:2535550100,21'],
])('%s is dialled as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test('an address cannot add headers to the message', () => {
  expect(createMailUrl('a?cc=b@example.com')).toBe('mailto:a%3Fcc%3Db@example.com');
});
