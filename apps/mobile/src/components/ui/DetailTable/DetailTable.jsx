import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { ListGroup } from '../ListGroup/ListGroup';
import { useStyles } from './DetailTable.styles';

/** `rows` are `{label, value}`. A row without a value is left out. */
export function DetailTable({ rows }) {
  const styles = useStyles();

  return (
    <ListGroup>
      {rows
        .filter((row) => row.value)
        .map(({ label, value }, index) => (
          <View key={index} accessible style={styles.row}>
            <AppText color="muted">{label}</AppText>
            <AppText variant="label" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </ListGroup>
  );
}
