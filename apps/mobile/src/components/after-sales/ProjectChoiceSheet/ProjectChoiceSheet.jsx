import { useRecentProjects } from '../../../hooks/useProjects';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ListRow } from '../../ui/ListRow/ListRow';

/** Lists the projects on the phone, below a `ListRow` with the props in `firstRow`. */
export function ProjectChoiceSheet({ title, firstRow, onSelect, onClose }) {
  const projects = useRecentProjects();

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <ListGroup>
        <ListRow {...firstRow} />
        {projects.map((project) => (
          <ListRow
            key={project.id}
            icon="briefcase-outline"
            tone="neutral"
            title={project.consumerName}
            subtitle={project.address}
            onPress={() => onSelect(project)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
