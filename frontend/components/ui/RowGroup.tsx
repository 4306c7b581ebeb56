import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
});
