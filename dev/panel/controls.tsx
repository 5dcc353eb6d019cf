import { type ReactElement, type ReactNode, useState } from "react";

import type { Preview } from "../preview/Preview";

export interface SectionProps {
  preview: Preview;
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="panel-controls">{children}</div>
    </section>
  );
}

/** What a simulated device shows. */
export function PanelReadout({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <output>
      <b>{label}</b> {children}
    </output>
  );
}

interface PanelButtonProps {
  label: string;
  /** For a button that is one option of a choice. */
  isSelected?: boolean;
  onClick(): unknown;
}

/** Disabled while `onClick` is pending. */
export function PanelButton({
  label,
  isSelected,
  onClick,
}: PanelButtonProps): ReactElement {
  const [isPending, setPending] = useState(false);

  async function handleClick(): Promise<void> {
    setPending(true);
    try {
      await onClick();
    } finally {
      setPending(false);
    }
  }

  return (
    <button
      type="button"
      aria-pressed={isSelected}
      disabled={isPending}
      onClick={handleClick}
    >
      {label}
    </button>
  );
}

interface PanelCheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): unknown;
}

export function PanelCheckbox({
  label,
  checked,
  onChange,
}: PanelCheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={checked}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
