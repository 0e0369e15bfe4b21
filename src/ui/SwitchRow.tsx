import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'tile' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <Row
      {...row}
      accessory={
        <Switch
          accessibilityLabel={row.label}
          value={isOn}
          onValueChange={(value) => void onChange(value)}
        />
      }
    />
  );
}
