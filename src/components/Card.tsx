import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Rendered at the end of the title row. */
  accessory?: ReactNode;
  className?: string;
}

export function Card({
  title,
  accessory,
  className = '',
  children,
}: CardProps) {
  return (
    <View className={`gap-3 rounded-card bg-card p-card ${className}`}>
      {title !== undefined && (
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="strong" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider({ className = '' }: { className?: string }) {
  return <View className={`h-px bg-divider ${className}`} />;
}

/** A card of full-width rows with a divider between consecutive rows. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-3" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A heading above one or more cards. */
export function Section({
  title,
  accessory,
  children,
}: Omit<CardProps, 'className'>) {
  return (
    <View className="gap-2">
      <View className="min-h-7 flex-row items-center justify-between pl-1">
        <Text role="heading" variant="strong" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
