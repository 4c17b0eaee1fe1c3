import { type ReactNode, useState } from 'react';
import type { DateFieldProps } from './date-field';
import { inputStyle, Labelled } from './field';
import { useColors, useIsDark } from './theme';

export function DateField({ mode = 'date', value, onChange, ...labelling }: DateFieldProps): ReactNode {
  const { paddingHorizontal, ...style } = inputStyle(useColors(), labelling.error);
  const colorScheme = useIsDark() ? 'dark' : 'light';
  // A half-typed date is empty, and is kept here so that the form never sees it.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <Labelled {...labelling}>
      <input
        type={mode}
        aria-label={labelling.label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={halfTyped ? '' : value}
        onBlur={() => setHalfTyped(false)}
        onChange={({ target }) => {
          setHalfTyped(target.value === '');
          if (target.value) onChange(target.value);
        }}
        style={{
          ...style,
          colorScheme,
          paddingInline: paddingHorizontal,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          fontFamily: 'system-ui, sans-serif',
        }}
      />
    </Labelled>
  );
}
