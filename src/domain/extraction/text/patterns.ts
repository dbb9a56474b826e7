/** Combines `patterns` into one case-insensitive alternation. */
export function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(pattern => pattern.source).join('|'), 'i');
}

/**
 * `pattern` needs the `g` flag and must not match the empty string. Unlike
 * `matchAll`, this does not copy the pattern on each call.
 */
export function findMatches(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}
