import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { space } from './theme';

const padding = { padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl };

/** For any number of rows. Rows are recycled, so they keep no state of their own. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      {...props}
    />
  );
}
