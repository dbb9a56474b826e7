import type { PropsWithChildren } from 'react';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
