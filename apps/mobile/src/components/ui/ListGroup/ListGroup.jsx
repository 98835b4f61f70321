import { Children } from 'react';
import { View } from 'react-native';
import { Card } from '../Card/Card';
import { useStyles } from './ListGroup.styles';

/** A card of rows with separators. */
export function ListGroup({ children }) {
  const styles = useStyles();

  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </Card>
  );
}
