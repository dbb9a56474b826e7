import { useState, useTransition } from 'react';

interface AsyncButtonProps {
  label: string;
  /** null disables the button. */
  action: (() => Promise<void>) | null;
}

export function AsyncButton({ label, action }: AsyncButtonProps) {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction() {
    try {
      await action?.();
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <button
        disabled={action === null || isPending}
        onClick={() => startTransition(runAction)}
      >
        {label}
      </button>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </>
  );
}
