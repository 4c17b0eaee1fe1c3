import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useTint } from './theme';

export function Avatar({ name, color, size = 44 }: { name: string; color: string; size?: number }): ReactNode {
  const { ink, ground } = useTint(color);
  const initial = [...name].find(
    (character) => character.toLowerCase() !== character.toUpperCase() || character > '\u02ff',
  );
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: ground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        allowFontScaling={false}
        style={{ color: ink, fontWeight: '600', fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initial?.toUpperCase() ?? '#'}
      </Text>
    </View>
  );
}
