import type { ReactNode } from 'react';

/** A number or a reference, which reads left to right in both languages. */
export function Code({ children }: { children: string | null }): ReactNode {
  return (
    children && (
      <bdi dir="ltr" className="code">
        {children}
      </bdi>
    )
  );
}

export function Note({ children }: { children: ReactNode }): ReactNode {
  return children && <div className="muted">{children}</div>;
}

/** What a person wrote: in its own direction, with its line breaks, however long its words. */
export function Written({
  tone,
  children,
}: {
  tone?: 'strong' | 'muted';
  children: string | null;
}): ReactNode {
  return (
    children && (
      <div className={tone}>
        <bdi className="written">{children}</bdi>
      </div>
    )
  );
}

/** Labelled values side by side. One that is missing is left out. */
export function Facts({ facts }: { facts: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <dl className="facts">
      {facts.map(
        ([label, value], index) =>
          value && (
            <div key={index}>
              <dt className="muted">{label}</dt>
              <dd className="strong">
                <bdi>{value}</bdi>
              </dd>
            </div>
          ),
      )}
    </dl>
  );
}

/** Headline amounts, each on a card. */
export function Figures({ figures }: { figures: [label: string, value: string][] }): ReactNode {
  return (
    <dl className="figures">
      {figures.map(([label, value]) => (
        <div key={label} className="card">
          <dt className="muted">{label}</dt>
          <dd className="strong">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
