import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { radius, space, useColors } from './theme';

type Props = ViewProps & { gap?: keyof typeof space | 0; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap: gap && space[gap] }, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, gap = 'sm', ...props }: Props & { wrap?: boolean }): ReactNode {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return <Column {...props} gap={gap} style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]} />;
}

type CardProps = ViewProps & { first?: boolean; last?: boolean; padded?: boolean };

/** A rounded surface. In a long list each row is one, and only the `first` and `last` of a group are rounded. */
export function Card({ first = true, last = true, padded, style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const [top, bottom] = [first ? radius.group : 0, last ? radius.group : 0];
  return (
    <View
      {...props}
      style={[
        { backgroundColor: colors.surface, borderColor: colors.hairline, overflow: 'hidden' },
        { borderWidth: 1, borderBottomWidth: last ? 1 : 0 },
        { borderTopLeftRadius: top, borderTopRightRadius: top },
        { borderBottomLeftRadius: bottom, borderBottomRightRadius: bottom },
        padded && { padding: space.lg, gap: space.md },
        style,
      ]}
    />
  );
}

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" color="muted" style={{ paddingHorizontal: space.xs }}>
      {children}
    </Text>
  );
}

type GroupProps = { title?: string; footer?: string; padded?: boolean; children: ReactNode };

/** A titled card. Unless `padded`, it holds `ListRow`s and `Toggle`s, whose top lines separate them. */
export function Group({ title, footer, padded, children }: GroupProps): ReactNode {
  return (
    <Column gap="sm">
      {title ? <Heading>{title}</Heading> : null}
      <Card padded={padded}>{padded ? children : <View style={{ marginTop: -1 }}>{children}</View>}</Card>
      {footer ? (
        <Text variant="detail" color="muted" style={{ paddingHorizontal: space.xs }}>
          {footer}
        </Text>
      ) : null}
    </Column>
  );
}
