import { Screen } from '../../components/ui/Screen/Screen';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useDevice } from '../../providers/DeviceProvider';
import { MAX_NOTE_LENGTH } from '../../validation/project.schemas';
import { ProjectForm } from './components/ProjectForm';

function copyContact({
  consumerContact: { name, email, street },
  postcode,
  formattedPhone,
  description,
}) {
  const note = [formattedPhone, description].filter(Boolean).join('\n');
  return {
    consumerName: name,
    consumerEmail: email,
    address: [street, postcode].filter(Boolean).join(', '),
    note: note.length > MAX_NOTE_LENGTH ? formattedPhone : note,
  };
}

/** The optional parameters are an accepted customer `request`, and a first `unit` to add. */
export function ProjectFormScreen({ navigation, route }) {
  const { request, unit } = route.params ?? {};
  const { haptics } = useDevice();
  const { createProject, addRecord } = useProjectActions();
  const subject = request?.id ?? unit?.serial ?? unit?.product?.materialNumber ?? 'blank';
  const draftKey = `project.new.${subject}`;

  /** The draft's idempotency key becomes the ID, so that one draft never creates two projects. */
  function saveProject({ values, idempotencyKey }) {
    const project = { ...values, id: idempotencyKey, customerRequestId: request?.id };
    createProject(project);
    if (unit) {
      addRecord(project, unit);
    }
    return project.id;
  }

  function showProject(projectId) {
    haptics.signalSuccess();
    navigation.replace('ProjectDetail', { projectId });
  }

  return (
    <Screen>
      <ProjectForm
        key={draftKey}
        draftKey={draftKey}
        project={request ? copyContact(request) : {}}
        onSubmit={saveProject}
        onSuccess={showProject}
      />
    </Screen>
  );
}
