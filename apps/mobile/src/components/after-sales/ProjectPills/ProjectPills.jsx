import { useTranslation } from 'react-i18next';
import { Pill, PillRow } from '../../ui/Pill/Pill';

const PILLS = [
  {
    labelKey: 'safetyNotice.title',
    tone: 'danger',
    icon: 'warning-outline',
    isShown: (items) => items.some((item) => item.safetyNotices?.length > 0),
  },
  {
    labelKey: 'projects.rejected',
    tone: 'danger',
    icon: 'alert-circle-outline',
    isShown: (items) => items.some((item) => item.errorCode),
  },
  {
    labelKey: 'projects.pending',
    icon: 'cloud-upload-outline',
    isShown: (items) =>
      items.some((item) => item.pendingSync) && !items.some((item) => item.errorCode),
  },
  {
    labelKey: 'projects.extended',
    tone: 'success',
    icon: 'shield-checkmark-outline',
    isShown: (items) =>
      items.some((item) => item.isExtended) &&
      items.every((item) => item.isExtended || !item.serial),
  },
];

/** The states of `items`, which are one record, or a project and its records. `children` follow. */
export function ProjectPills({ items, children }) {
  const { t } = useTranslation();
  const pills = PILLS.filter(({ isShown }) => isShown(items));

  if (pills.length === 0 && !children) {
    return null;
  }
  return (
    <PillRow>
      {pills.map(({ labelKey, tone, icon }) => (
        <Pill key={labelKey} label={t(labelKey)} tone={tone} icon={icon} />
      ))}
      {children}
    </PillRow>
  );
}
