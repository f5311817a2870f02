import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const Divider = (): ReactElement => <View className="h-px bg-hairline" />;

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows that share one card, with hairlines between them. */
export function Group({ title, footnote, children }: GroupProps): ReactElement {
  return (
    <View className="gap-2">
      {!!title && (
        <Text role="heading" aria-level={2} variant="label" tone="muted" className="px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-xl bg-card">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
      {!!footnote && (
        <Text variant="detail" tone="muted" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
