import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Colors, useColors } from './theme';

const variants = StyleSheet.create({
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
});

type Props = TextProps & { variant?: keyof typeof variants; color?: keyof Colors };

export function Text({ variant = 'body', color = 'ink', style, ...props }: Props): ReactNode {
  const colors = useColors();
  return <NativeText {...props} style={[variants[variant], { color: colors[color], flexShrink: 1 }, style]} />;
}
