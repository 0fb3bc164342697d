import type { ReactElement, ReactNode } from 'react';

import { perform, useWork } from './steering';

export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <fieldset disabled={useWork().busy}>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Action({ label, run }: { label: string; run: () => Promise<void> }): ReactElement {
  return (
    <button type="button" onClick={() => perform(run)}>
      {label}
    </button>
  );
}

interface CheckProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  type?: 'checkbox' | 'radio';
}

export function Check({ label, checked, onChange, type = 'checkbox' }: CheckProps): ReactElement {
  return (
    <label className="check">
      <input type={type} checked={checked} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
