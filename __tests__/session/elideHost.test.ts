import { elideHost } from '../../src/page/session/elideHost';

it.each([
  ['example.org', 'example.org'],
  ['exactly15ch.org', 'exactly15ch.org'],
  ['bank.example.com.login.example.net', '…example.net'],
  ['html.duckduckgo.com', '…duckduckgo.com'],
  ['averylongcompanyname.co.uk', '…panyname.co.uk'],
  ['averylongintranethostname', '…tranethostname'],
])('fits %s in 15 characters as %s', (host, expectedText) => {
  expect(elideHost(host, 15)).toBe(expectedText);
});
