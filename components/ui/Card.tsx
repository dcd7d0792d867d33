import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

type CardProps = { children: ReactNode; className?: string };

export function Card({ children, className }: CardProps) {
  return (
    <View className={clsx('overflow-hidden rounded-card border border-border bg-card', className)}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children, className }: CardProps) {
  return (
    <Card className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={clsx(index > 0 && 'border-t border-border')}>
            {child}
          </View>
        ))}
    </Card>
  );
}

type ListCardItemProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row of a virtualised list, drawn so that consecutive rows look like a ListCard. */
export function ListCardItem({ children, isFirst, isLast }: ListCardItemProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
