import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Section } from '../../../components/ui/Section/Section';

const STEP_TARGETS = {
  invite: { icon: 'person-add-outline', routeName: 'Company' },
  scan: { icon: 'barcode-outline', routeName: 'Scan' },
  quiz: { icon: 'bulb-outline', routeName: 'QuizList' },
};

function FirstStepRow({ step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, routeName } = STEP_TARGETS[step.type];
  const title = t(`home.firstSteps.${step.type}.title`);

  if (step.isDone) {
    return (
      <ListRow icon="checkmark" tone="success" title={title} subtitle={t('home.firstSteps.done')} />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t(`home.firstSteps.${step.type}.subtitle`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

export function FirstStepsSection({ steps }) {
  const { t } = useTranslation();

  if (steps.length === 0) {
    return null;
  }
  return (
    <Section title={t('home.firstSteps.title')}>
      <ListGroup>
        {steps.map((step) => (
          <FirstStepRow key={step.type} step={step} />
        ))}
      </ListGroup>
    </Section>
  );
}
