import { givenName } from './home.model';

it.each([
  ['سلمى الورفلي', 'سلمى'],
  ['عبد الرحمن الزوي', 'عبد الرحمن'],
  ['نور الدين علي', 'نور الدين'],
  [' Omar  Ali ', 'Omar'],
])('greets %s as %s', (fullName, expected) => {
  expect(givenName(fullName)).toBe(expected);
});
