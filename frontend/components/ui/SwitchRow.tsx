import type { ReactElement } from 'react';

import { Row, type RowProps } from './Row';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<RowProps, 'title' | 'detail' | 'leading'> &
  Omit<SwitchProps, 'accessibilityLabel'>;

export function SwitchRow({ title, detail, leading, ...props }: SwitchRowProps): ReactElement {
  return (
    <Row
      title={title}
      detail={detail}
      leading={leading}
      isDisabled={props.isDisabled}
      isTrailingCompact
      trailing={<Switch accessibilityLabel={title} {...props} />}
    />
  );
}
