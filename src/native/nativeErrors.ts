/** Native modules reject with Error instances or with plain objects, depending on the OS. */
function getErrorProperty(error: unknown, name: 'code' | 'message'): unknown {
  return typeof error === 'object' && error !== null
    ? Reflect.get(error, name)
    : undefined;
}

export function hasErrorCode(error: unknown, code: string | number): boolean {
  return getErrorProperty(error, 'code') === code;
}

export function hasErrorText(error: unknown, text: string): boolean {
  return String(getErrorProperty(error, 'message')).includes(text);
}
