import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      size="small"
      weight="semibold"
      color="mutedForeground"
      className="mx-1 mt-1.5"
    >
      {children}
    </Text>
  );
}
