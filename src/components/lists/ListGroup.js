import { Children, createContext, Fragment } from 'react';
import { View } from 'react-native';

import { SectionHeader } from './SectionHeader';
import { SPACING } from '../../theme/metrics';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

/** The horizontal padding of a ListRow, which is not zero only inside a card. */
export const RowPaddingContext = createContext(0);

/** Rows separated by hairlines. `variant` is 'card', or 'plain' for use on a sheet. */
export function ListGroup({ title, variant = 'card', style, children }) {
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

  return (
    <View style={style}>
      {Boolean(title) && <SectionHeader title={title} />}
      {variant === 'card' ? (
        <Card isPadded={false}>
          <RowPaddingContext value={SPACING.lg}>{rows}</RowPaddingContext>
        </Card>
      ) : (
        rows
      )}
    </View>
  );
}
