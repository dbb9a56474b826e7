type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/**
 * Suspends the next call of methodName whose first argument matches pattern, before it takes
 * effect. Resolves at that call, to a function that resumes it. A call that is never resumed
 * simulates a process that was terminated at that point.
 */
export function suspendCall<MethodName extends string>(
  adapter: Record<NoInfer<MethodName>, AsyncMethod>,
  methodName: MethodName,
  pattern?: RegExp,
): Promise<() => void> {
  const originalMethod = adapter[methodName];
  let hasSuspended = false;
  return new Promise(onSuspended => {
    adapter[methodName] = async (...parameters) => {
      if (!hasSuspended && (pattern?.test(String(parameters[0])) ?? true)) {
        hasSuspended = true;
        await new Promise<void>(resumeCall => onSuspended(resumeCall));
      }
      return originalMethod(...parameters);
    };
  });
}
