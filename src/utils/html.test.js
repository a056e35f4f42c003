import fc from 'fast-check';
import { escapeHtml } from './html';

test('replaces each markup character with its entity', () => {
  expect(escapeHtml(`<a b="c">&'`)).toBe('&lt;a b=&quot;c&quot;&gt;&amp;&#39;');
});

test('escapes text that already looks like an entity', () => {
  expect(escapeHtml('&lt;')).toBe('&amp;lt;');
});

test('leaves no character that can open a tag or close an attribute', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(escapeHtml(text)).not.toMatch(/[<>"']/);
    }),
  );
});
