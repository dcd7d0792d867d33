import { Text } from '@/components/ui/Text';

export function Footnote({ children }: { children: string }) {
  return (
    <Text size="small" color="mutedForeground" className="mx-1">
      {children}
    </Text>
  );
}
