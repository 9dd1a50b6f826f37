import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Card from './Card'
import Divider from './Divider'

/** A card that holds a few rows, with a divider between them. */
const RowGroup = ({ children }: PropsWithChildren): ReactNode => (
  <Card style={styles.card}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
)

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
})

export default RowGroup
