import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useProgramSettings } from '../../../hooks/useProgramSettings';
import { useDevice } from '../../../providers/DeviceProvider';
import { AppText } from '../../ui/AppText/AppText';
import { ErrorNotice } from '../../ui/ErrorNotice/ErrorNotice';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './LegalLinks.styles';

const SETTING_NAMES = ['privacyNoticeUrl', 'termsUrl', 'imprintUrl'];

export function LegalLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useProgramSettings();
  const { runAction: openLink, error } = useDeviceAction(useDevice().fileViewer.openInBrowser);

  return (
    <>
      <View style={styles.row}>
        {SETTING_NAMES.filter((name) => settings[name]).map((name) => (
          <Touchable
            key={name}
            role="link"
            onPress={() => openLink(settings[name])}
            style={styles.link}
          >
            <AppText variant="label" color="primary" align="center">
              {t(`legalLinks.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <ErrorNotice error={error} />
    </>
  );
}
