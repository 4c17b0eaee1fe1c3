import { type ReactNode, useState } from 'react';
import type { Option } from './chips';
import { Group } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

type Props<T> = {
  label: string;
  detail?: string;
  options: Option<T>[];
  value: T;
  bare?: boolean;
  onChange(value: T): unknown;
};

/** A row for a `Group` that shows the value, and opens a sheet of the options. */
export function Select<T>({ label, options, value, onChange, ...row }: Props<T>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        {...row}
        role="link"
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Group>
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                role="radio"
                title={option.label}
                icon={option.icon}
                checked={option.value === value}
                onPress={() => {
                  setOpen(false);
                  return onChange(option.value);
                }}
              />
            ))}
          </Group>
        </Sheet>
      ) : null}
    </>
  );
}
