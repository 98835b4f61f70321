import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailTable } from '../../../components/ui/DetailTable/DetailTable';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { IdentityCard } from '../../../components/accounts/IdentityCard/IdentityCard';
import { Section } from '../../../components/ui/Section/Section';
import { StatusBadge } from '../../../components/loyalty/StatusBadge/StatusBadge';
import { useFormatters } from '../../../hooks/useFormatters';

export function CompanyDetails({ company, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern } = useFormatters();
  const addressLines = [
    company.street,
    `${company.postcode} ${company.city}`,
    t(`countries.${company.country}`, { defaultValue: company.country }),
  ];
  const editAction = {
    label: t('common.edit'),
    onPress: () => navigation.navigate('CompanyForm', { company }),
  };

  return (
    <>
      <IdentityCard
        leading={<IconTile icon="business-outline" size={56} />}
        name={company.name}
        subtitle={t('company.memberSince', { date: formatPattern(company.createdAt, 'MMM y') })}
        badge={<StatusBadge status={company.status} />}
      />
      <Section title={t('company.details')} action={isEditable && editAction}>
        <DetailTable
          rows={[
            { label: t('company.address'), value: addressLines.join('\n') },
            { label: t('companyFields.phone'), value: company.formattedPhone },
            { label: t('companyFields.vatId'), value: company.vatId },
            {
              label: t('company.verification'),
              value: company.isVerified ? t('company.verified') : null,
            },
          ]}
        />
      </Section>
    </>
  );
}
