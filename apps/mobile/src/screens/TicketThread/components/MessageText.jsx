import { tokenize } from 'linkifyjs';
import { Text } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useDevice } from '../../../providers/DeviceProvider';
import { useStyles } from './MessageBubble.styles';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

/** Renders a message's text, with its URLs and e-mail addresses as links. */
export function MessageText({ text, color }) {
  const styles = useStyles();
  const { runAction: openUrl, error } = useDeviceAction(useDevice().linking.openUrl);

  function renderToken(token, index) {
    const url = token.isLink ? token.toHref('https') : '';
    if (!OPENABLE_URL_PATTERN.test(url)) {
      return token.toString();
    }
    return (
      <Text key={index} role="link" onPress={() => openUrl(url)} style={styles.link}>
        {token.toString()}
      </Text>
    );
  }

  return (
    <>
      <AppText selectable color={color}>
        {tokenize(text).map(renderToken)}
      </AppText>
      <ErrorNotice error={error} />
    </>
  );
}
